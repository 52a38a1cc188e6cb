import type { NavigatorScreenParams } from '@react-navigation/native';

export type PlansStackParams = {
  Board: undefined;

  /** `isNew` selects the title for overtyping. */
  Editor: { planId: string; isNew: boolean };
  Packet: { planId: string };
};

export type TabParams = {
  Plans: NavigatorScreenParams<PlansStackParams> | undefined;
  Boxes: undefined;
  Settings: undefined;
};
