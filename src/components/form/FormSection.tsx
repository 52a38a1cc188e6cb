import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Separator } from '@/components/layout/Separator';
import { AppText } from '@/components/text/AppText';

type FormSectionProps = {
  title?: string;

  /** Shown between the title and the rows. */
  accessory?: ReactNode;
  footer?: string;

  /** The rows. A separator is drawn between each two. */
  children: ReactNode;
};

export const FormSection = ({
  title,
  accessory,
  footer,
  children,
}: FormSectionProps): ReactElement => (
  <View className="gap-2">
    {title && (
      <AppText role="heading" variant="subtitle" color="textSecondary" className="px-1">
        {title}
      </AppText>
    )}
    {accessory}
    <View className="overflow-hidden rounded-xl bg-surface">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Separator />}
            {row}
          </Fragment>
        ))}
    </View>
    {footer && (
      <AppText variant="caption" color="textSecondary" className="px-1">
        {footer}
      </AppText>
    )}
  </View>
);
