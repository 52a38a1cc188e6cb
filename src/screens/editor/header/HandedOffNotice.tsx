import { useSetAtom } from 'jotai';
import { DateTime } from 'luxon';
import type { ReactElement } from 'react';

import { movePlanAtom } from '@/atoms/planActions';
import { ActionRow } from '@/components/form/ActionRow';
import { FormSection } from '@/components/form/FormSection';
import { ListRow } from '@/components/form/ListRow';
import { useDeviceServices } from '@/hooks/useDeviceServices';

type HandedOffNoticeProps = { planId: string; handedOffAt: string };

export const HandedOffNotice = ({ planId, handedOffAt }: HandedOffNoticeProps): ReactElement => {
  const { getCurrentTime } = useDeviceServices();

  const movePlan = useSetAtom(movePlanAtom);

  const time = DateTime.fromISO(handedOffAt, { zone: getCurrentTime().zone, locale: 'en-US' });

  return (
    <FormSection>
      <ListRow
        icon="lock"
        iconColor="textSecondary"
        label={`Handed off ${time.toFormat('d MMM yyyy, HH:mm')}`}
        caption="This plan is read-only until you move it back."
      />
      <ActionRow label="Move back to edit" icon="undo" onPress={() => movePlan(planId, 'packed')} />
    </FormSection>
  );
};
