import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ChipButton } from '@/components/buttons/ChipButton';
import { SearchField } from '@/components/form/SearchField';
import type { BoardFilter } from '@/domain/board/boardQueries';

type BoardFiltersProps = {
  filter: BoardFilter;
  blockedCount: number;
  onChange: (filter: BoardFilter) => void;
};

export const BoardFilters = ({
  filter,
  blockedCount,
  onChange,
}: BoardFiltersProps): ReactElement => {
  const { query, isBlockedOnly } = filter;

  return (
    <View className="flex-row gap-2">
      <SearchField
        label="Search by title"
        query={query}
        onChange={(newQuery) => onChange({ ...filter, query: newQuery })}
      />
      <ChipButton
        role="switch"
        aria-checked={isBlockedOnly}
        label={`Blocked ${blockedCount}`}
        icon={isBlockedOnly ? 'check' : 'blocker'}
        color={blockedCount > 0 ? 'red' : 'textSecondary'}
        isFilled={isBlockedOnly}
        isLarge
        onPress={() => onChange({ ...filter, isBlockedOnly: !isBlockedOnly })}
      />
    </View>
  );
};
