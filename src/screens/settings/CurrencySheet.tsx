import { FlashList } from '@shopify/flash-list';
import { useAtomValue, useSetAtom } from 'jotai';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { settingsAtom } from '@/atoms/appData';
import { updateDataAtom } from '@/atoms/commit';
import { ListRow } from '@/components/form/ListRow';
import { SearchField } from '@/components/form/SearchField';
import { Separator } from '@/components/layout/Separator';
import { Sheet } from '@/components/overlays/sheet/Sheet';
import { AppText } from '@/components/text/AppText';
import { Icon } from '@/components/text/Icon';
import { updateSettings } from '@/domain/records/updateSettings';
import { useOverlayState } from '@/hooks/useOverlay';

import { searchCurrencies } from './searchCurrencies';

export const CurrencySheet = (): ReactElement => {
  const { close } = useOverlayState();

  const { currency: selectedCode } = useAtomValue(settingsAtom);
  const updateData = useSetAtom(updateDataAtom);

  const [query, setQuery] = useState('');
  const [initialCode] = useState(selectedCode);

  const handleSelect = (currency: string): void => {
    updateData((data) => updateSettings(data, { currency }));
    close();
  };

  return (
    <Sheet title="Currency" isFullHeight>
      <View className="flex-1 gap-2 px-4 pb-4">
        <View className="flex-row">
          <SearchField label="Search currencies" query={query} onChange={setQuery} />
        </View>
        <AppText variant="caption" color="textSecondary" className="px-1">
          Amounts are relabelled, not converted.
        </AppText>
        <View className="flex-1 overflow-hidden rounded-xl bg-surface">
          <FlashList
            data={searchCurrencies(query, initialCode)}
            keyExtractor={({ code }) => code}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            ItemSeparatorComponent={Separator}
            ListEmptyComponent={
              <ListRow
                label="No currency matches. Try a code, like EUR."
                labelColor="textSecondary"
              />
            }
            renderItem={({ item: { code, currency: name } }) => (
              <ListRow
                role="radio"
                aria-checked={code === selectedCode}
                label={name}
                leading={
                  <AppText variant="cardTitle" className="min-w-11">
                    {code}
                  </AppText>
                }
                trailing={code === selectedCode && <Icon name="check" size={20} color="accent" />}
                onPress={() => handleSelect(code)}
              />
            )}
          />
        </View>
      </View>
    </Sheet>
  );
};
