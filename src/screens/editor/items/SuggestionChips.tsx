import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { ChipButton } from '@/components/buttons/ChipButton';
import type { ItemSuggestion } from '@/domain/plans/itemSuggestions';
import type { PackItem } from '@/domain/records/types';

const MAX_CHIP_COUNT = 8;

type SuggestionChipsProps = {
  suggestions: readonly ItemSuggestion[];

  /** Starts each chip's accessible name. */
  verb: 'Add' | 'Use';
  onSelect: (item: PackItem) => void;
};

export const SuggestionChips = ({
  suggestions,
  verb,
  onSelect,
}: SuggestionChipsProps): ReactElement => (
  <ScrollView
    horizontal
    keyboardShouldPersistTaps="always"
    showsHorizontalScrollIndicator={false}
    contentContainerClassName="gap-1.5 px-4"
  >
    {suggestions.slice(0, MAX_CHIP_COUNT).map(({ item }) => (
      <View key={item.id} className="max-w-72">
        <ChipButton
          aria-label={`${verb} ${item.name}`}
          label={item.name}
          icon={verb === 'Add' ? 'add' : undefined}
          color="accent"
          onPress={() => onSelect(item)}
        />
      </View>
    ))}
  </ScrollView>
);
