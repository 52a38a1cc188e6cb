import type { ReactElement } from 'react';

import { ListRow } from '@/components/form/ListRow';
import { AppText } from '@/components/text/AppText';
import { Icon } from '@/components/text/Icon';
import type { Arrangement } from '@/domain/arrangement/types';
import type { Box, PackItem } from '@/domain/records/types';
import { useShowOverlay } from '@/hooks/useOverlay';
import type { StatusStyle } from '@/lib/constants/statusStyles';
import { describeArrangement } from '@/lib/format/arrangementText';
import { PackingGuideSheet } from '@/screens/editor/guide/PackingGuideSheet';

const STATUS_STYLES: Record<Arrangement['status'] | 'checking', StatusStyle> = {
  checking: { icon: 'arrangement', color: 'textSecondary' },
  feasible: { icon: 'arrangement', color: 'green' },
  infeasible: { icon: 'warning', color: 'orange' },
  unknown: { icon: 'unknown', color: 'orange' },
};

type ArrangementRowProps = {
  box: Box;
  items: readonly PackItem[];
  arrangement: Arrangement | undefined;
};

export const ArrangementRow = ({ box, items, arrangement }: ArrangementRowProps): ReactElement => {
  const showOverlay = useShowOverlay();

  const { icon, color } = STATUS_STYLES[arrangement?.status ?? 'checking'];
  const guideProps = arrangement &&
    arrangement.blocks.length > 0 && {
      onPress: () =>
        showOverlay(<PackingGuideSheet box={box} items={items} arrangement={arrangement} />),
      trailing: (
        <>
          <AppText variant="label" color="accent" className="-mr-2">
            Guide
          </AppText>
          <Icon name="forward" size={20} color="textTertiary" />
        </>
      ),
    };

  return (
    <ListRow
      icon={icon}
      iconColor={color}
      label={describeArrangement(arrangement, items)}
      labelColor={arrangement ? 'textPrimary' : 'textSecondary'}
      {...guideProps}
    />
  );
};
