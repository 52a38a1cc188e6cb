import { useAtomValue, useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { sortedPresetsAtom } from '@/atoms/appData';
import { updateDataAtom } from '@/atoms/commit';
import { CapsuleButton } from '@/components/buttons/CapsuleButton';
import { RoundButton } from '@/components/buttons/RoundButton';
import { PageHeader } from '@/components/headers/PageHeader';
import { EmptyState } from '@/components/layout/EmptyState';
import { FadingViewport } from '@/components/layout/FadingViewport';
import { FormScrollView } from '@/components/layout/FormScrollView';
import { Page } from '@/components/layout/Page';
import { SortableList } from '@/components/lists/SortableList';
import { getPresetBox, reorderPresets } from '@/domain/boxes/presetOperations';
import type { BoxPreset } from '@/domain/records/types';
import { useFloatingBarLayout } from '@/hooks/useFloatingBarLayout';
import { useShowOverlay } from '@/hooks/useOverlay';
import { HEADER_FADE_HEIGHT, PAGE_MARGIN } from '@/lib/constants/layout';
import { formatCount } from '@/lib/format/formatCount';
import { findLargestBox } from '@/screens/shared/findLargestBox';
import { NewPresetSheet } from '@/screens/shared/NewPresetSheet';

import { PresetRow } from './PresetRow';

export const BoxesScreen = (): ReactElement => {
  const showOverlay = useShowOverlay();
  const { contentPadding } = useFloatingBarLayout();

  const presets = useAtomValue(sortedPresetsAtom);
  const updateData = useSetAtom(updateDataAtom);

  const scrollOffset = useSharedValue(0);

  const largestBox = findLargestBox(presets.map(getPresetBox));
  const subtitle =
    presets.length > 0
      ? `${formatCount(presets.length, 'size')}, inside measurements`
      : 'No sizes saved';

  const handleAdd = (): void => showOverlay(<NewPresetSheet />);

  const handleReorder = (rows: BoxPreset[]): void => {
    const orderedIds = rows.map((row) => row.id);
    updateData((data) => reorderPresets(data, orderedIds));
  };

  return (
    <Page>
      <View className="w-full max-w-form flex-1 self-center">
        <PageHeader title="Boxes" subtitle={subtitle} scrollOffset={scrollOffset}>
          <RoundButton icon="add" label="New box" isPrimary onPress={handleAdd} />
        </PageHeader>
        {presets.length === 0 ? (
          <FormScrollView>
            <EmptyState
              title="Add your first box size"
              message="Save the boxes you stock once, then pick the best one for each parcel."
            >
              <CapsuleButton label="New box" icon="add" onPress={handleAdd} />
            </EmptyState>
          </FormScrollView>
        ) : (
          <FadingViewport>
            <SortableList
              rows={presets}
              getLabel={(preset) => preset.name}
              renderRow={(preset) => <PresetRow preset={preset} largestBox={largestBox} />}
              contentStyle={{
                paddingHorizontal: PAGE_MARGIN,
                paddingTop: HEADER_FADE_HEIGHT,
                paddingBottom: contentPadding,
              }}
              onReorder={handleReorder}
              onScrollOffsetChange={(offset) => scrollOffset.set(offset)}
            />
          </FadingViewport>
        )}
      </View>
    </Page>
  );
};
