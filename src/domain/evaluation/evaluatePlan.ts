import { removeFloatError, roundHalfUp, roundUp } from '@/domain/numbers/decimalArithmetic';
import type { Lane } from '@/domain/records/types';

import { getBudgetState } from './budget';
import { findBlockers } from './findBlockers';
import { getVolume } from './geometry';
import type { Evaluation, EvaluationSettings, NextAction, PlanInput, VoidState } from './types';

const LANE_ACTIONS: Record<Lane, NextAction> = {
  planning: { kind: 'moveToReady' },
  ready: { kind: 'markPacked' },
  packed: { kind: 'handOff' },
  handedOff: { kind: 'done' },
};

const getVoidState = (fitPct: number, settings: EvaluationSettings): VoidState => {
  if (fitPct < settings.voidThreshold) return 'voidRisk';
  if (fitPct <= settings.tightThreshold) return 'good';

  return fitPct <= 100 ? 'tight' : 'overstuffed';
};

export const evaluatePlan = (input: PlanInput): Evaluation => {
  const { plan, box, items, settings } = input;

  let itemVolume = 0;
  let actualWeight = plan.fillerWeight + (box?.tare ?? 0);
  let hasFragileItem = false;
  for (const item of items) {
    itemVolume += getVolume(item) * item.count;
    actualWeight += item.unitWeight * item.count;
    hasFragileItem ||= item.fragile;
  }

  const boxVolume = box && getVolume(box);
  const fitPct = boxVolume === null ? null : roundHalfUp((itemVolume / boxVolume) * 100, 1);
  const voidState = fitPct === null ? null : getVoidState(fitPct, settings);
  const dimWeight = boxVolume === null ? null : boxVolume / settings.dimDivisor;
  const blockers = findBlockers(input, voidState, hasFragileItem);

  return {
    itemVolume: removeFloatError(itemVolume),
    boxVolume: boxVolume === null ? null : removeFloatError(boxVolume),
    fitPct,
    voidState,
    actualWeight: removeFloatError(actualWeight),
    dimWeight,
    billableWeight: roundUp(Math.max(actualWeight, dimWeight ?? 0), 1),
    budgetState: getBudgetState(plan),
    blockers,
    nextAction: blockers[0] ?? LANE_ACTIONS[plan.lane],
    hasFragileItem,
    needsCushioning: hasFragileItem && voidState === 'tight',
  };
};
