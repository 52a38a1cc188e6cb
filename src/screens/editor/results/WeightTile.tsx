import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/text/AppText';
import { useColorTokens } from '@/hooks/useColorTokens';
import { applyOpacity } from '@/lib/constants/colors';

const TINT_OPACITY = 0.11;

type WeightTileProps = { label: string; valueText: string; unit: string; isEmphasized?: boolean };

export const WeightTile = ({
  label,
  valueText,
  unit,
  isEmphasized,
}: WeightTileProps): ReactElement => {
  const tokens = useColorTokens();

  const valueColor = isEmphasized ? 'accent' : 'textPrimary';

  return (
    <View
      accessible
      role="group"
      aria-label={`${label} weight ${valueText} ${unit}`.trim()}
      className="max-w-full grow rounded-xl px-2 py-2"
      style={{
        backgroundColor: isEmphasized ? applyOpacity(tokens.accent, TINT_OPACITY) : tokens.fill,
      }}
    >
      <AppText variant="chip" color={isEmphasized ? 'accent' : 'textSecondary'}>
        {label}
      </AppText>
      <AppText variant="title" color={valueColor}>
        {valueText}
        <AppText variant="chip" color={valueColor}>
          {' '}
          {unit}
        </AppText>
      </AppText>
    </View>
  );
};
