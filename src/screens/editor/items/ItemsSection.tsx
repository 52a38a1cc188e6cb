import { memo, type ReactElement } from 'react';

import { ActionRow } from '@/components/form/ActionRow';
import { FormSection } from '@/components/form/FormSection';
import { ListRow } from '@/components/form/ListRow';
import type { PackItem } from '@/domain/records/types';
import { useShowOverlay } from '@/hooks/useOverlay';

import { ItemRow } from './ItemRow';
import { ItemSheet } from './ItemSheet';
import { ItemShortcuts } from './ItemShortcuts';

type ItemsSectionProps = { planId: string; items: readonly PackItem[]; isReadOnly: boolean };

export const ItemsSection = memo(function ItemsSection({
  planId,
  items,
  isReadOnly,
}: ItemsSectionProps): ReactElement {
  const showOverlay = useShowOverlay();

  return (
    <FormSection title="Items" accessory={!isReadOnly && <ItemShortcuts planId={planId} />}>
      {items.map((item, index) => (
        <ItemRow key={item.id} item={item} index={index} isReadOnly={isReadOnly} />
      ))}
      {isReadOnly ? (
        items.length === 0 && <ListRow label="None" labelColor="textSecondary" />
      ) : (
        <ActionRow
          label="Add item"
          icon="add"
          onPress={() => showOverlay(<ItemSheet planId={planId} />)}
        />
      )}
    </FormSection>
  );
});
