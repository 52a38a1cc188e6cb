import { createStackNavigator, type StackScreenProps } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useWindowLayout } from '@/hooks/useWindowLayout';
import { BoardScreen } from '@/screens/board/BoardScreen';
import { EditorScreen } from '@/screens/editor/EditorScreen';
import { PacketScreen } from '@/screens/packet/PacketScreen';

import { PlanPanes } from './PlanPanes';
import type { PlansStackParams } from './routes';
import { useOpenPlan } from './useOpenPlan';

const Stack = createStackNavigator<PlansStackParams>();

type RouteProps<Name extends keyof PlansStackParams> = StackScreenProps<PlansStackParams, Name>;

const BoardRoute = (): ReactElement | null => {
  const { isTwoPane, contentWidth } = useWindowLayout();
  const openPlan = useOpenPlan();

  // In two panes, `PlanPanes` shows the board beside the stack.
  return isTwoPane ? null : <BoardScreen width={contentWidth} onOpenPlan={openPlan} />;
};

const EditorRoute = ({ route, navigation }: RouteProps<'Editor'>): ReactElement => {
  const openPlan = useOpenPlan();

  const { planId, isNew } = route.params;

  return (
    <EditorScreen
      key={planId}
      planId={planId}
      isNew={isNew}
      onClose={() => navigation.popTo('Board')}
      onOpenPacket={() => navigation.navigate('Packet', { planId })}
      onOpenPlan={openPlan}
    />
  );
};

const PacketRoute = ({ route, navigation }: RouteProps<'Packet'>): ReactElement => (
  <PacketScreen planId={route.params.planId} onClose={() => navigation.goBack()} />
);

export const PlansNavigator = (): ReactElement => {
  const { isTwoPane } = useWindowLayout();
  const isMotionReduced = useReducedMotion();

  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        cardStyle: { flex: 1 },
        ...(isMotionReduced && { animation: 'fade' }),
        ...(isTwoPane && { animation: 'none' }),
      }}
      layout={({ state, children }) => {
        const params = state.routes[1]?.params;

        return (
          <PlanPanes openPlanId={params && 'planId' in params ? params.planId : undefined}>
            {children}
          </PlanPanes>
        );
      }}
    >
      <Stack.Screen name="Board" component={BoardRoute} />
      <Stack.Screen name="Editor" component={EditorRoute} />
      <Stack.Screen name="Packet" component={PacketRoute} />
    </Stack.Navigator>
  );
};
