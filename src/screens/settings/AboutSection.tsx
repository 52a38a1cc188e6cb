import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FormSection } from '@/components/form/FormSection';
import { ListRow } from '@/components/form/ListRow';
import { AppText } from '@/components/text/AppText';
import { useDeviceServices } from '@/hooks/useDeviceServices';

const PARAGRAPHS = [
  'Boxwright works only from the numbers you enter. It does not quote carrier rates, or buy or print labels.',
  'It gives no legal, tax, financial, customs, carrier-compliance, hazardous-material or shipping-safety advice. A carrier may not accept a parcel, even one with no blockers.',
  'There is no sign-in, advertising, tracking or upload.',
];

export const AboutSection = (): ReactElement => {
  const { appVersion } = useDeviceServices();

  return (
    <FormSection title="About">
      <ListRow label="Boxwright" caption="Parcel packing planner" value={`Version ${appVersion}`} />
      <View className="gap-2 px-4 py-3">
        {PARAGRAPHS.map((paragraph) => (
          <AppText key={paragraph} variant="body" color="textSecondary">
            {paragraph}
          </AppText>
        ))}
      </View>
    </FormSection>
  );
};
