import type { ReactElement } from 'react';

import { AppText } from '@/components/text/AppText';
import { Icon } from '@/components/text/Icon';
import type { IconName } from '@/lib/constants/icons';

import { Touchable } from './Touchable';

const TONE_STYLES = {
  primary: { background: 'bg-accent', color: 'textOnColor' },
  destructive: { background: 'bg-red', color: 'textOnColor' },
  neutral: { background: 'bg-fill', color: 'textPrimary' },
} as const;

export type CapsuleButtonProps = {
  label: string;
  icon?: IconName;
  tone?: keyof typeof TONE_STYLES;
  onPress: () => void;
};

export const CapsuleButton = ({
  label,
  icon,
  tone = 'primary',
  onPress,
}: CapsuleButtonProps): ReactElement => {
  const { background, color } = TONE_STYLES[tone];

  return (
    <Touchable
      className={`min-h-12 flex-row items-center justify-center gap-1.5 rounded-3xl px-6 py-2 ${background}`}
      onPress={onPress}
    >
      {icon && <Icon name={icon} size={20} color={color} />}
      <AppText variant="cardTitle" color={color} className="shrink text-center">
        {label}
      </AppText>
    </Touchable>
  );
};
