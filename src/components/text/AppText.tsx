import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { useColorTokens } from '@/hooks/useColorTokens';
import type { ColorName } from '@/lib/constants/colors';
import { MAX_FONT_SCALE } from '@/lib/constants/layout';

import { TEXT_VARIANTS, type TextVariant } from './textVariants';

type AppTextProps = Omit<TextProps, 'style'> & { variant?: TextVariant; color?: ColorName };

export const AppText = ({
  variant = 'row',
  color = 'textPrimary',
  className = '',
  ...textProps
}: AppTextProps): ReactElement => {
  const tokens = useColorTokens();

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={`min-w-0 ${TEXT_VARIANTS[variant]} ${className}`}
      style={{ color: tokens[color] }}
      {...textProps}
    />
  );
};
