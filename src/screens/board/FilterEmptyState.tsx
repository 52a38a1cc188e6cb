import type { ReactElement } from 'react';

import { CapsuleButton } from '@/components/buttons/CapsuleButton';
import { EmptyState } from '@/components/layout/EmptyState';
import { FormScrollView } from '@/components/layout/FormScrollView';
import type { BoardFilter } from '@/domain/board/boardQueries';

type FilterEmptyStateProps = { filter: BoardFilter; onClear: () => void };

export const FilterEmptyState = ({ filter, onClear }: FilterEmptyStateProps): ReactElement => {
  const query = filter.query.trim();
  const scope = filter.isBlockedOnly ? 'blocked plan' : 'plan';

  return (
    <FormScrollView>
      <EmptyState
        title={query === '' ? 'Nothing is blocked' : 'No matching plans'}
        message={
          query === ''
            ? 'Every plan is clear to move on.'
            : `No ${scope} has “${query}” in its title.`
        }
      >
        <CapsuleButton label="Show all plans" onPress={onClear} />
      </EmptyState>
    </FormScrollView>
  );
};
