import type { ReactElement } from 'react';

import { Chip, type ChipProps } from '@/components/text/Chip';

import { Touchable, type TouchableProps } from './Touchable';

type ChipButtonProps = ChipProps & Omit<TouchableProps, 'children'>;

/** A chip inside a touch target of full height. */
export const ChipButton = ({
  label,
  color,
  icon,
  isFilled,
  isLarge,
  ...touchableProps
}: ChipButtonProps): ReactElement => (
  <Touchable className="min-h-touch max-w-full justify-center" {...touchableProps}>
    <Chip label={label} color={color} icon={icon} isFilled={isFilled} isLarge={isLarge} />
  </Touchable>
);
