import { type ReactElement, type Ref, use } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { TEXT_VARIANTS, type TextVariant } from '@/components/text/textVariants';
import { useColorTokens } from '@/hooks/useColorTokens';
import type { ColorName } from '@/lib/constants/colors';
import { MAX_FONT_SCALE } from '@/lib/constants/layout';
import { InputFocusContext } from '@/providers/InputFocusContext';

export type AppTextInputProps = Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> & {
  ref?: Ref<TextInput>;
  variant?: TextVariant;
  color?: ColorName;
  placeholderColor?: ColorName;
  onFocus?: () => void;
  onBlur?: () => void;
};

export const AppTextInput = ({
  variant = 'row',
  color = 'textPrimary',
  placeholderColor = 'textTertiary',
  className = '',
  onFocus,
  onBlur,
  ...inputProps
}: AppTextInputProps): ReactElement => {
  const tokens = useColorTokens();
  const reportFocus = use(InputFocusContext);

  return (
    <TextInput
      autoComplete="off"
      cursorColor={tokens.accent}
      placeholderTextColor={tokens[placeholderColor]}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      scrollEnabled={!inputProps.multiline}
      disableFullscreenUI
      className={`min-h-touch ${TEXT_VARIANTS[variant]} ${className}`}
      style={{ color: tokens[color] }}
      onFocus={(event) => {
        reportFocus?.(event.target);
        onFocus?.();
      }}
      onBlur={() => {
        reportFocus?.(null);
        onBlur?.();
      }}
      {...inputProps}
    />
  );
};
