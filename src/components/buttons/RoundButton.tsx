import type { ReactElement } from 'react';

import { GlassSurface } from '@/components/layout/GlassSurface';
import { Icon } from '@/components/text/Icon';
import type { IconName } from '@/lib/constants/icons';
import { ROUND_BUTTON_SIZE } from '@/lib/constants/layout';

import { RoundIcon } from './RoundIcon';
import { Touchable, type TouchableProps } from './Touchable';

type RoundButtonProps = Pick<TouchableProps, 'ref' | 'onPress' | 'disabled'> & {
  icon: IconName;
  label: string;
  isPrimary?: boolean;
};

export const RoundButton = ({
  icon,
  label,
  isPrimary = false,
  ...touchableProps
}: RoundButtonProps): ReactElement =>
  isPrimary ? (
    <Touchable aria-label={label} {...touchableProps}>
      <RoundIcon icon={icon} color="accent" />
    </Touchable>
  ) : (
    <GlassSurface radius={ROUND_BUTTON_SIZE / 2}>
      <Touchable
        aria-label={label}
        className="size-roundButton items-center justify-center"
        {...touchableProps}
      >
        <Icon name={icon} size={24} color={touchableProps.disabled ? 'separator' : 'textPrimary'} />
      </Touchable>
    </GlassSurface>
  );
