import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable, type TouchableProps } from '@/components/buttons/Touchable';
import { AppText } from '@/components/text/AppText';
import { Icon } from '@/components/text/Icon';
import type { TextVariant } from '@/components/text/textVariants';
import type { ColorName } from '@/lib/constants/colors';
import type { IconName } from '@/lib/constants/icons';
import { keepUnitsTogether } from '@/lib/format/keepUnitsTogether';

const ROW_CLASSES = 'min-h-row flex-row items-center gap-2.5 px-4 py-2';

type ListRowProps = Pick<TouchableProps, 'ref' | 'role' | 'aria-checked' | 'aria-busy'> & {
  label: string;
  labelColor?: ColorName;
  labelVariant?: TextVariant;
  caption?: string;
  icon?: IconName;
  iconColor?: ColorName;
  leading?: ReactNode;
  value?: string;

  /** Defaults to a chevron on a row that can be pressed. */
  trailing?: ReactNode;
  onPress?: () => void;
};

export const ListRow = ({
  label,
  labelColor,
  labelVariant,
  caption,
  icon,
  iconColor,
  leading,
  value,
  onPress,
  trailing,
  ...touchableProps
}: ListRowProps): ReactElement => {
  const content = (
    <>
      {icon ? <Icon name={icon} color={iconColor ?? labelColor} /> : leading}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <AppText variant={labelVariant} color={labelColor} className="max-w-full">
            {label}
          </AppText>
          {value && (
            <AppText variant="subtitle" color="textSecondary" className="max-w-full">
              {value}
            </AppText>
          )}
        </View>
        {caption && (
          <AppText variant="caption" color="textSecondary">
            {keepUnitsTogether(caption)}
          </AppText>
        )}
      </View>
      {trailing ?? (onPress && <Icon name="forward" size={20} color="textTertiary" />)}
    </>
  );

  return onPress ? (
    <Touchable className={ROW_CLASSES} onPress={onPress} {...touchableProps}>
      {content}
    </Touchable>
  ) : (
    <View accessible className={ROW_CLASSES}>
      {content}
    </View>
  );
};
