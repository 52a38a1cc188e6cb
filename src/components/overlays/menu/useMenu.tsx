import { type RefObject, useRef } from 'react';
import type { View } from 'react-native';

import { useShowOverlay } from '@/hooks/useOverlay';

import type { MenuEntry } from './MenuRow';
import { OverflowMenu } from './OverflowMenu';

type MenuTriggerProps = { ref: RefObject<View | null>; onPress: () => void };

/** Returns the props that make a control open a menu beside itself. */
export const useMenu = (title: string, getGroups: () => MenuEntry[][]): MenuTriggerProps => {
  const showOverlay = useShowOverlay();

  const anchorRef = useRef<View>(null);

  return {
    ref: anchorRef,
    onPress: () =>
      showOverlay(<OverflowMenu title={title} anchor={anchorRef.current} groups={getGroups()} />),
  };
};
