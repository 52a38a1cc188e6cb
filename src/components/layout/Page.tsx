import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_TOP_PADDING = 12;

type PageProps = { children: ReactNode };

export const Page = ({ children }: PageProps): ReactElement => {
  const { top, left, right } = useSafeAreaInsets();

  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: Math.max(top, MIN_TOP_PADDING), paddingLeft: left, paddingRight: right }}
    >
      {children}
    </View>
  );
};
