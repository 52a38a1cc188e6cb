import type { Arrangement } from '@/domain/arrangement/types';
import { evaluatePlan } from '@/domain/evaluation/evaluatePlan';
import { isBoxTooSmall, isFitBlocker } from '@/domain/evaluation/findBlockers';
import { getVolume } from '@/domain/evaluation/geometry';
import type { Evaluation, PlanInput } from '@/domain/evaluation/types';
import type { BoxPreset } from '@/domain/records/types';

import { getPresetBox, type PresetValues } from './presetOperations';

export type FitStatus =
  'bestFit' | 'good' | 'tight' | 'checking' | 'unknown' | 'voidRisk' | 'infeasible' | 'tooSmall';

/** A preset, evaluated as if it were the box of the plan. */
export type BoxCandidate = { presetId: string; box: PresetValues; evaluation: Evaluation };

export type RankedBox = BoxCandidate & { fitStatus: FitStatus };

const compareCost = (first: BoxCandidate, second: BoxCandidate): number =>
  first.evaluation.billableWeight - second.evaluation.billableWeight ||
  getVolume(first.box) - getVolume(second.box);

const getFitStatus = (
  { blockers, voidState }: Evaluation,
  arrangement: Arrangement | undefined,
): FitStatus => {
  if (isBoxTooSmall(blockers)) return 'tooSmall';
  if (arrangement?.status === 'infeasible') return 'infeasible';
  if (blockers.some(isFitBlocker)) return 'voidRisk';
  if (!arrangement) return 'checking';
  if (arrangement.status === 'unknown') return 'unknown';

  return voidState === 'tight' ? 'tight' : 'good';
};

/**
 * Evaluates the plan in each preset. The order does not depend on the search, so rows do not move
 * while results arrive: boxes with no fit blocker, then too large, then too small, each by cost.
 */
export const evaluateBoxes = (input: PlanInput, presets: readonly BoxPreset[]): BoxCandidate[] => {
  const candidates = presets.map((preset) => {
    const box = getPresetBox(preset);

    return { presetId: preset.id, box, evaluation: evaluatePlan({ ...input, box }) };
  });
  if (input.items.length === 0) return candidates;

  const getGroup = ({ evaluation: { blockers } }: BoxCandidate): number =>
    Number(blockers.some(isFitBlocker)) + Number(isBoxTooSmall(blockers));

  return candidates.sort(
    (first, second) => getGroup(first) - getGroup(second) || compareCost(first, second),
  );
};

/**
 * Adds `fitStatus` to the result of `evaluateBoxes`. The best fit is the cheapest box with a
 * feasible arrangement and no fit blocker; none is named while a cheaper box is being checked.
 */
export const rankBoxes = (
  candidates: readonly BoxCandidate[],
  getArrangement: (candidate: BoxCandidate) => Arrangement | undefined,
): RankedBox[] => {
  const boxes = candidates.map((candidate) => ({
    ...candidate,
    fitStatus: getFitStatus(candidate.evaluation, getArrangement(candidate)),
  }));
  const cheapestBox = boxes.find(({ fitStatus }) =>
    ['good', 'tight', 'checking'].includes(fitStatus),
  );

  return boxes.map((box) =>
    box === cheapestBox && box.fitStatus !== 'checking' ? { ...box, fitStatus: 'bestFit' } : box,
  );
};
