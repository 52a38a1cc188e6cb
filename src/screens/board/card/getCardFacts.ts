import { hasInfeasibilityProof } from '@/domain/arrangement/hasInfeasibilityProof';
import type { PlanView } from '@/domain/board/types';
import type { Formatter } from '@/lib/format/createFormatter';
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
  const isInfeasible = plan.lane !== 'handedOff' && box && hasInfeasibilityProof(box, items);
  const warning = isInfeasible ? FIT_STATUS_LABELS.infeasible : null;

  // For voice control, the visible words keep their order, and added words are in parentheses.
  const blockerCount = evaluation.blockers.length;
  const summary = [
    plan.title,
    destination,
    evaluation.voidState && `${fit} (full, ${VOID_STATE_LABELS[evaluation.voidState]})`,
    boxName,
    `${weight} (billable)`,
    warning,
    `${blockerCount} (${blockerCount === 1 ? 'blocker' : 'blockers'})`,
    `(next) ${nextAction}`,
  ]
    .filter((part) => part !== null)
    .join(', ');

  return { destination, boxName, fit, weight, nextAction, warning, summary };
};
