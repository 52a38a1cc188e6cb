import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/text/AppText';
import { Icon } from '@/components/text/Icon';
import type { PlanView } from '@/domain/board/types';
import type { Lane } from '@/domain/records/types';
import { LANE_STYLES } from '@/lib/constants/statusStyles';
import { LANE_LABELS } from '@/lib/format/labels';

import { CardList } from './CardList';

const EMPTY_LANE_HINTS: Record<Lane, string> = {
  planning: 'New plans start here.',
  ready: 'Move a plan here once it has no blockers.',
  packed: 'Sealed parcels wait here for handoff.',
  handedOff: 'Parcels that have left are kept here.',
};

type LaneListProps = { lane: Lane; views: readonly PlanView[]; isFiltered?: boolean };

export const LaneList = ({ lane, views, isFiltered = false }: LaneListProps): ReactElement =>
  views.length > 0 ? (
    <CardList rows={views} />
  ) : (
    <View
      accessible
      className="mt-3 items-center gap-1 rounded-2xl border border-dashed border-textTertiary px-4 py-6"
    >
      <Icon name={LANE_STYLES[lane].icon} size={26} color="textSecondary" />
      <AppText variant="label" color="textSecondary" className="text-center">
        {isFiltered ? 'No matches' : `Nothing in ${LANE_LABELS[lane]}`}
      </AppText>
      {!isFiltered && (
        <AppText variant="caption" color="textSecondary" className="text-center">
          {EMPTY_LANE_HINTS[lane]}
        </AppText>
      )}
    </View>
  );
