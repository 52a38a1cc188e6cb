import type { FitStatus } from '@/domain/boxes/rankBoxes';
import type { VoidState } from '@/domain/evaluation/types';
import type { Lane } from '@/domain/records/types';

import type { ColorName } from './colors';
import type { IconName } from './icons';

export type StatusStyle = { color: ColorName; icon: IconName };

export const LANE_STYLES: Record<Lane, StatusStyle> = {
  planning: { color: 'indigo', icon: 'planning' },
  ready: { color: 'green', icon: 'success' },
  packed: { color: 'brown', icon: 'box' },
  handedOff: { color: 'textSecondary', icon: 'handedOff' },
};

export const VOID_STATE_STYLES: Record<VoidState, StatusStyle> = {
  voidRisk: { color: 'orange', icon: 'warning' },
  good: { color: 'green', icon: 'check' },
  tight: { color: 'yellow', icon: 'warning' },
  overstuffed: { color: 'red', icon: 'blocker' },
};

export const FIT_STATUS_COLORS: Record<FitStatus, ColorName> = {
  bestFit: 'accent',
  good: VOID_STATE_STYLES.good.color,
  tight: VOID_STATE_STYLES.tight.color,
  voidRisk: VOID_STATE_STYLES.voidRisk.color,
  checking: 'textSecondary',
  unknown: 'textSecondary',
  infeasible: 'red',
  tooSmall: 'red',
};

export const getFitColor = (voidState: VoidState | null): ColorName =>
  voidState ? VOID_STATE_STYLES[voidState].color : 'textSecondary';
