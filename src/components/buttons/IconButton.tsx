import type { ReactElement } from 'react';

import { Icon } from '@/components/text/Icon';
import type { ColorName } from '@/lib/constants/colors';
import type { IconName } from '@/lib/constants/icons';

import { Touchable, type TouchableProps } from './Touchable';

type IconButtonProps = Omit<TouchableProps, 'children'> & {
  icon: IconName;
  label: string;
  color?: ColorName;
};

export const IconButton = ({
  icon,
  label,
  color = 'textTertiary',
  ...touchableProps
}: IconButtonProps): ReactElement => (
  <Touchable
    aria-label={label}
    className="size-touch items-center justify-center"
    {...touchableProps}
  >
    <Icon name={icon} size={20} color={touchableProps.disabled ? 'separator' : color} />
  </Touchable>
);
