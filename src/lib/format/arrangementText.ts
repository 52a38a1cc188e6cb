import type { Arrangement, UnplacedItem, Vector } from '@/domain/arrangement/types';
import type { PackingStep } from '@/domain/guide/getPackingSteps';
import type { PackItem } from '@/domain/records/types';
import type { Formatter } from '@/lib/format/createFormatter';
import { formatCount } from '@/lib/format/formatCount';
import { FIT_STATUS_LABELS } from '@/lib/format/labels';

const MAX_NAMED_ITEM_COUNT = 2;

export const countUnits = (rows: readonly { count: number }[]): number =>
  rows.reduce((total, row) => total + row.count, 0);

/** "4 × Mug". */
export const describeUnits = (
  { itemIndex, count }: UnplacedItem,
  items: readonly PackItem[],
): string => `${count} × ${items[itemIndex]?.name ?? ''}`;

const describeUnplacedItems = (
  unplacedItems: readonly UnplacedItem[],
  items: readonly PackItem[],
): string => {
  const names = unplacedItems
    .slice(0, MAX_NAMED_ITEM_COUNT)
    .map((row) => describeUnits(row, items));
  const otherCount = countUnits(unplacedItems.slice(MAX_NAMED_ITEM_COUNT));

  return names.join(', ') + (otherCount > 0 ? ` and ${otherCount} more` : '');
};

/** `arrangement` is `undefined` while the search runs. */
export const describeArrangement = (
  arrangement: Arrangement | undefined,
  items: readonly PackItem[],
): string => {
  if (!arrangement) return 'Checking how the items go in…';
  if (arrangement.status === 'unknown') return 'No arrangement found, try it by hand';
  if (arrangement.status === 'infeasible') {
    return `${FIT_STATUS_LABELS.infeasible}. Best attempt leaves out ${describeUnplacedItems(arrangement.unplacedItems, items)}`;
  }

  const unitCount = countUnits(items);

  return unitCount === 1 ? 'The item fits' : `All ${unitCount} items fit together`;
};

const describeGrid = ([xCount, yCount, layerCount]: Vector): string[] => {
  if (xCount * yCount === 1) return layerCount > 1 ? ['in a stack'] : [];

  const isRow = xCount === 1 || yCount === 1;
  if (layerCount === 1) return [isRow ? 'in a row' : `${xCount} by ${yCount}`];

  return [
    isRow ? `in a row of ${xCount * yCount}` : `${xCount} by ${yCount}`,
    formatCount(layerCount, 'layer'),
  ];
};

/** "On the bottom, 2 by 2, 11 cm side up". */
export const describePlacement = (
  step: PackingStep,
  items: readonly PackItem[],
  formatter: Formatter,
): string => {
  const support = step.supportItemIndex === null ? undefined : items[step.supportItemIndex];

  return [
    `On ${support?.name ?? 'the bottom'}`,
    ...describeGrid(step.unitCounts),
    `${formatter.formatLength(step.upSide)} side up`,
  ].join(', ');
};
