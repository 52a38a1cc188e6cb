import { type NavigationProp, useNavigation } from '@react-navigation/native';
import { useSetAtom } from 'jotai';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';

import { showPlanningLaneAtom } from '@/atoms/boardControls';
import type { OpenPlan } from '@/lib/types/OpenPlan';

import type { TabParams } from './routes';

/** The opened plan replaces the plan or the packet that is open. */
export const useOpenPlan = (): OpenPlan => {
  const navigation = useNavigation<NavigationProp<TabParams>>();

  const showPlanningLane = useSetAtom(showPlanningLaneAtom);

  return useCallback(
    (planId, { isNew } = { isNew: false }) => {
      Keyboard.dismiss();
      if (isNew) showPlanningLane();
      navigation.navigate('Plans', { screen: 'Editor', params: { planId, isNew }, pop: true });
    },
    [navigation, showPlanningLane],
  );
};
