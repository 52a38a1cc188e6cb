import type { DateTime } from 'luxon';

import type { PlanView } from '@/domain/board/types';

import type { Formatter } from './createFormatter';
import { BLANK_VALUE, CATEGORY_LABELS, LANE_LABELS, VOID_STATE_LABELS } from './labels';
import { describeBlocker, getBoxName } from './planText';
import { splitLines } from './splitLines';

export const BLOCKED_HEADER = 'BLOCKED';

/**
 * A line break in `value` could pass for another line of the packet, and a tab would start a
 * spreadsheet cell that could hold a formula, so both are replaced.
 */
const formatLine = (label: string, value: string | null): string =>
  `${label}: ${
    splitLines(value ?? '')
      .join(' / ')
      .replaceAll('\t', ' ') || BLANK_VALUE
  }`;

export const formatPacket = (
  { plan, box, items, checklist, settings, evaluation }: PlanView,
  formatter: Formatter,
  generatedAt: DateTime,
): string => {
  const { formatDimensions, formatFit, formatMoney, formatDivisor, formatWeight } = formatter;
  const { blockers, voidState } = evaluation;
  const doneLabels = checklist.filter((item) => item.done).map((item) => item.label);
  const doneLabelList = doneLabels.length > 0 ? ` (${doneLabels.join(', ')})` : '';

  return [
    ...(blockers.length > 0 ? [BLOCKED_HEADER] : []),
    formatLine('Title', plan.title),
    formatLine('Order ref', plan.orderRef),
    formatLine('Category', CATEGORY_LABELS[plan.category]),
    formatLine('Destination', plan.destinationNote),
    formatLine('Box', box && `${getBoxName(box)} ${formatDimensions(box, '×')}`),
    ...items.map((item) =>
      formatLine(
        'Item',
        `${item.name} ×${item.count} ${formatDimensions(item, '×')} ${formatWeight(item.unitWeight)} each`,
      ),
    ),
    formatLine('Filler', formatWeight(plan.fillerWeight)),
    formatLine('Actual weight', formatWeight(evaluation.actualWeight)),
    formatLine(
      'Dim weight',
      `${formatWeight(evaluation.dimWeight)} (divisor ${formatDivisor(settings.dimDivisor)})`,
    ),
    ...(plan.dimNote.trim() === '' ? [] : [formatLine('Dim note', plan.dimNote)]),
    formatLine('Billable weight', formatter.formatBillableWeight(evaluation.billableWeight)),
    formatLine(
      'Fit',
      voidState && `${formatFit(evaluation.fitPct)} (${VOID_STATE_LABELS[voidState]})`,
    ),
    formatLine('Postage estimate', formatMoney(plan.postageEstimate)),
    formatLine('Postage budget', formatMoney(plan.postageBudget)),
    formatLine('Sale value', formatMoney(plan.saleValue)),
    formatLine('Checklist', `${doneLabels.length}/${checklist.length}${doneLabelList}`),
    formatLine('Pack notes', plan.packNotes),
    ...(blockers.length > 0
      ? blockers.map((blocker) => formatLine('Blocker', describeBlocker(blocker)))
      : ['No blockers']),
    formatLine('Lane', LANE_LABELS[plan.lane]),
    formatLine('Generated', generatedAt.toFormat('yyyy-MM-dd HH:mm ZZ', { locale: 'en-US' })),
    'Manual planning record; not a carrier quote.',
  ].join('\n');
};
