import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { settingsAtom } from '@/atoms/appData';
import { FormSection } from '@/components/form/FormSection';
import { ListRow } from '@/components/form/ListRow';
import { PageHeader } from '@/components/headers/PageHeader';
import { FormScrollView } from '@/components/layout/FormScrollView';
import { Page } from '@/components/layout/Page';
import { useShowOverlay } from '@/hooks/useOverlay';
import { useScrollOffset } from '@/hooks/useScrollOffset';
import { formatCount } from '@/lib/format/formatCount';
import { DataSection } from '@/screens/shared/DataSection';

import { AboutSection } from './AboutSection';
import { CurrencySheet } from './CurrencySheet';
import { DefaultChecklistSheet } from './DefaultChecklistSheet';
import { MeasurementsSection } from './MeasurementsSection';
import { ThresholdsSection } from './ThresholdsSection';

export const SettingsScreen = (): ReactElement => {
  const showOverlay = useShowOverlay();
  const [scrollOffset, handleScroll] = useScrollOffset();

  const settings = useAtomValue(settingsAtom);

  return (
    <Page>
      <View className="w-full max-w-form self-center">
        <PageHeader title="Settings" subtitle="Offline and private" scrollOffset={scrollOffset} />
      </View>
      <FormScrollView onScroll={handleScroll}>
        <MeasurementsSection settings={settings} />
        <ThresholdsSection settings={settings} />
        <FormSection title="Plans">
          <ListRow
            label="Default checklist"
            value={formatCount(settings.defaultChecklist.length, 'item')}
            onPress={() => showOverlay(<DefaultChecklistSheet />)}
          />
          <ListRow
            label="Currency"
            value={settings.currency}
            onPress={() => showOverlay(<CurrencySheet />)}
          />
        </FormSection>
        <DataSection
          title="Your data stays on this device"
          exportLabel="Export all data"
          footer="Nothing is backed up to a cloud. Export a file to keep a copy, or to move to a new device."
        />
        <AboutSection />
      </FormScrollView>
    </Page>
  );
};
