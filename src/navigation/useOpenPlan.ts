import { type NavigationProp, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';

import type { OpenPlan } from '@/lib/types/OpenPlan';

import type { TabParams } from './routes';

/** The opened plan replaces the plan or the packet that is open. */
export const useOpenPlan = (): OpenPlan => {
  const navigation = useNavigation<NavigationProp<TabParams>>();

  return useCallback(
    (planId, { isNew } = { isNew: false }) => {
      Keyboard.dismiss();
      navigation.navigate('Plans', { screen: 'Editor', params: { planId, isNew }, pop: true });
    },
    [navigation],
  );
};
