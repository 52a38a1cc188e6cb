import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/text/AppText';
import { Icon } from '@/components/text/Icon';
import { useOverlayState } from '@/hooks/useOverlay';
import type { IconName } from '@/lib/constants/icons';

export type MenuEntry = {
  label: string;
  icon?: IconName;

  /** Set on every entry of a choice. */
  isSelected?: boolean;
  isDestructive?: boolean;

  /** Disables the entry, and is shown under its label. */
  disabledReason?: string;
  onSelect: () => void;
};

export const MenuRow = ({
  label,
  icon,
  isSelected,
  isDestructive,
  disabledReason,
  onSelect,
}: MenuEntry): ReactElement => {
  const { close } = useOverlayState();

  const enabledColor = isDestructive ? 'red' : 'textPrimary';
  const color = disabledReason ? 'textTertiary' : enabledColor;

  const handlePress = (): void => {
    close();
    onSelect();
  };

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={disabledReason ? `${label}, ${disabledReason}` : label}
      aria-checked={isSelected}
      disabled={disabledReason !== undefined}
      className="min-h-touch flex-row items-center gap-3 px-4 py-1.5"
      onPress={handlePress}
    >
      {icon && <Icon name={icon} size={20} color={color} />}
      <View className="flex-1">
        <AppText color={color}>{label}</AppText>
        {disabledReason && (
          <AppText variant="caption" color="textTertiary">
            {disabledReason}
          </AppText>
        )}
      </View>
      {isSelected && <Icon name="check" size={20} color="accent" />}
    </Touchable>
  );
};
