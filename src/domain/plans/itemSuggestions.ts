import { ITEM_COUNT_RANGE } from '@/domain/records/limits';
import type { AppData, OperationContext, PackItem, PackPlan } from '@/domain/records/types';
import { compareDescending } from '@/domain/text/compareDescending';
import { normalizeForSearch } from '@/domain/text/normalizeForSearch';

import { itemOperations } from './rowOperations';

export type ItemSuggestion = {
  /** The latest use of the name: the source of the size, the weight and the fragile flag. */
  item: PackItem;
  useCount: number;
  lastUsedAt: string;
  searchText: string;
};

const getNameKey = (name: string): string => name.trim().toLowerCase();

/** Returns one suggestion for each item name, the most used first and then the most recent. */
export const buildItemSuggestions = (
  items: readonly PackItem[],
  plans: readonly PackPlan[],
): ItemSuggestion[] => {
  const createdAtByPlanId = new Map(plans.map((plan) => [plan.id, plan.createdAt]));
  const suggestionByName = new Map<string, ItemSuggestion>();

  for (const item of items) {
    const nameKey = getNameKey(item.name);
    const lastUsedAt = createdAtByPlanId.get(item.planId) ?? '';
    const suggestion = suggestionByName.get(nameKey);

    if (!suggestion) {
      const searchText = normalizeForSearch(item.name);
      suggestionByName.set(nameKey, { item, useCount: 1, lastUsedAt, searchText });
      continue;
    }

    suggestion.useCount += 1;
    if (lastUsedAt >= suggestion.lastUsedAt) {
      suggestion.item = item;
      suggestion.lastUsedAt = lastUsedAt;
    }
  }

  return [...suggestionByName.values()].sort(
    (first, second) =>
      second.useCount - first.useCount || compareDescending(first.lastUsedAt, second.lastUsedAt),
  );
};

export const matchItemSuggestions = (
  suggestions: readonly ItemSuggestion[],
  query: string,
): ItemSuggestion[] => {
  const searchText = normalizeForSearch(query);

  return suggestions.filter((suggestion) => suggestion.searchText.includes(searchText));
};

/** Adds one unit of `source` to the plan: to the row with the same name, or as a new row. */
export const addSuggestedItem = (
  data: AppData,
  planId: string,
  source: PackItem,
  context: OperationContext,
): AppData => {
  const row = data.items.find(
    (item) => item.planId === planId && getNameKey(item.name) === getNameKey(source.name),
  );

  return row
    ? itemOperations.update(data, row, { count: Math.min(row.count + 1, ITEM_COUNT_RANGE.max) })
    : itemOperations.add(data, planId, { ...source, count: 1 }, context);
};
