import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RoundButton } from '@/components/buttons/RoundButton';
import { AppText } from '@/components/text/AppText';
import { useOverlayState } from '@/hooks/useOverlay';

type StepControlsProps = { index: number; stepCount: number; onChange: (index: number) => void };

export const StepControls = ({ index, stepCount, onChange }: StepControlsProps): ReactElement => {
  const { close } = useOverlayState();

  const isLastStep = index === stepCount - 1;

  return (
    <View className="flex-row items-center gap-2 px-4 pb-3 pt-2">
      <RoundButton
        icon="back"
        label="Previous step"
        disabled={index === 0}
        onPress={() => onChange(index - 1)}
      />
      <AppText aria-live="polite" variant="cardTitle" className="flex-1 text-center">
        Step {index + 1} of {stepCount}
      </AppText>
      <RoundButton
        icon={isLastStep ? 'check' : 'forward'}
        label={isLastStep ? 'Finish' : 'Next step'}
        isPrimary
        onPress={isLastStep ? close : () => onChange(index + 1)}
      />
    </View>
  );
};
