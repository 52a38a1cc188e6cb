import { useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { updateDataAtom } from '@/atoms/commit';
import { addSuggestedItem } from '@/domain/plans/itemSuggestions';
import type { PackItem } from '@/domain/records/types';
import { useDeviceServices } from '@/hooks/useDeviceServices';

import { SuggestionChips } from './SuggestionChips';
import { useItemSuggestions } from './useItemSuggestions';

type ItemShortcutsProps = { planId: string };

/** The most used items. One tap adds one, or raises its count. */
export const ItemShortcuts = ({ planId }: ItemShortcutsProps): ReactElement | null => {
  const { haptics } = useDeviceServices();
  const suggestions = useItemSuggestions(planId);

  const updateData = useSetAtom(updateDataAtom);

  const handleSelect = (item: PackItem): void => {
    updateData((data, context) => addSuggestedItem(data, planId, item, context));
    haptics.playLightImpact();
  };

  if (suggestions.length === 0) return null;

  return (
    <View className="-mx-4 -my-2">
      <SuggestionChips suggestions={suggestions} verb="Add" onSelect={handleSelect} />
    </View>
  );
};
