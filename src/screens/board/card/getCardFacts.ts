import { hasInfeasibilityProof } from '@/domain/arrangement/hasInfeasibilityProof';
import type { PlanView } from '@/domain/board/types';
import { isHandedOff } from '@/domain/plans/isHandedOff';
import type { Formatter } from '@/lib/format/createFormatter';
import { formatCount } from '@/lib/format/formatCount';
import { FIT_STATUS_LABELS, VOID_STATE_LABELS } from '@/lib/format/labels';
import { describePlanAction, getBoxName } from '@/lib/format/planText';
import { splitLines } from '@/lib/format/splitLines';

type CardFacts = Record<'destination' | 'boxName' | 'fit' | 'weight' | 'nextAction', string> & {
  warning: string | null;

  /** All facts as one sentence, for screen readers. */
  summary: string;
};

export const getCardFacts = (view: PlanView, formatter: Formatter): CardFacts => {
  const { plan, box, items, evaluation } = view;
  const destination = splitLines(plan.destinationNote)[0] ?? 'No destination';
  const boxName = box ? getBoxName(box) : 'No box';
  const fit = formatter.formatFit(evaluation.fitPct);
  const weight = formatter.formatBillableWeight(evaluation.billableWeight);
  const nextAction = describePlanAction(view);
  const isInfeasible = !isHandedOff(plan) && box && hasInfeasibilityProof(box, items);
  const warning = isInfeasible ? FIT_STATUS_LABELS.infeasible : null;

  // For voice control, the summary starts with the visible words in their order.
  const summary = [
    plan.title,
    destination,
    evaluation.voidState && fit,
    boxName,
    weight,
    warning,
    nextAction,
    formatCount(evaluation.blockers.length, 'blocker'),
    evaluation.voidState && `fit: ${VOID_STATE_LABELS[evaluation.voidState]}`,
  ]
    .filter((part) => part !== null)
    .join(', ');

  return { destination, boxName, fit, weight, nextAction, warning, summary };
};
