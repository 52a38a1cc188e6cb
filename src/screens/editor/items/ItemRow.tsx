import { useAtomValue, useSetAtom } from 'jotai';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { fieldsAtom, formatterAtom } from '@/atoms/appData';
import { editDataAtom } from '@/atoms/commit';
import { Touchable } from '@/components/buttons/Touchable';
import { CountStepper } from '@/components/form/CountStepper';
import { FieldMessage } from '@/components/form/FieldMessage';
import { AppText } from '@/components/text/AppText';
import { ColorSwatch } from '@/components/text/ColorSwatch';
import { Icon } from '@/components/text/Icon';
import { itemOperations } from '@/domain/plans/rowOperations';
import type { PackItem } from '@/domain/records/types';
import { useLiveField } from '@/hooks/useLiveField';
import { useShowOverlay } from '@/hooks/useOverlay';
import { keepUnitsTogether } from '@/lib/format/keepUnitsTogether';

import { ItemSheet } from './ItemSheet';

type ItemRowProps = { item: PackItem; index: number; isReadOnly: boolean };

export const ItemRow = memo(function ItemRow({
  item,
  index,
  isReadOnly,
}: ItemRowProps): ReactElement {
  const showOverlay = useShowOverlay();

  const fields = useAtomValue(fieldsAtom);
  const formatter = useAtomValue(formatterAtom);
  const editData = useSetAtom(editDataAtom);

  const countBinding = useLiveField(fields.count, item.count, (count) =>
    editData((data) => itemOperations.update(data, item, { count })),
  );

  const details = `${formatter.formatDimensions(item)} · ${formatter.formatWeight(item.unitWeight)}`;

  return (
    <View>
      <View className="flex-row items-center pr-2">
        <Touchable
          aria-label={`${item.name}, ${details}${item.fragile ? ', fragile' : ''}`}
          disabled={isReadOnly}
          className="min-h-row flex-1 flex-row items-center gap-2.5 py-2 pl-4"
          onPress={() => showOverlay(<ItemSheet planId={item.planId} item={item} />)}
        >
          <ColorSwatch itemIndex={index} />
          <View className="flex-1">
            <View className="flex-row items-center gap-1">
              <AppText className="shrink">{item.name}</AppText>
              {item.fragile && <Icon name="fragile" size={17} color="orange" />}
            </View>
            <AppText variant="caption" color="textSecondary">
              {keepUnitsTogether(details)}
            </AppText>
          </View>
        </Touchable>
        {isReadOnly ? (
          <AppText variant="cardTitle" className="px-2">
            × {item.count}
          </AppText>
        ) : (
          <CountStepper
            label={`Count of ${item.name}`}
            field={fields.count}
            binding={countBinding}
          />
        )}
      </View>
      {!isReadOnly && (
        <View className="px-4">
          <FieldMessage error={countBinding.error} />
        </View>
      )}
    </View>
  );
});
