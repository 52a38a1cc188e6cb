import type { ReactElement } from 'react';

import { FormSection } from '@/components/form/FormSection';
import { ListRow } from '@/components/form/ListRow';
import { TextRow } from '@/components/form/TextRow';
import { Icon } from '@/components/text/Icon';
import { isHandedOff } from '@/domain/plans/isHandedOff';
import type { PackPlan } from '@/domain/records/types';
import { TEXT_FIELDS } from '@/lib/fields/textFields';
import { CATEGORY_LABELS } from '@/lib/format/labels';
import { useCategoryMenu } from '@/screens/editor/useCategoryMenu';
import type { InputRefs } from '@/screens/editor/useNextAction';
import { usePlanField } from '@/screens/editor/usePlanField';

const { orderRef, destinationNote, packNotes } = TEXT_FIELDS;

type OrderSectionProps = { plan: PackPlan; inputRefs: InputRefs };

export const OrderSection = ({ plan, inputRefs }: OrderSectionProps): ReactElement => {
  const categoryMenuTrigger = useCategoryMenu(plan);
  const reference = usePlanField(plan, 'orderRef', orderRef);
  const destination = usePlanField(
    plan,
    'destinationNote',
    destinationNote,
    inputRefs.destinationNote,
  );
  const notes = usePlanField(plan, 'packNotes', packNotes, inputRefs.packNotes);

  return (
    <FormSection title="Order">
      <TextRow
        label="Order reference"
        placeholder="Order or invoice number"
        maxLength={orderRef.maxLength}
        autoCorrect={false}
        {...reference}
      />
      <ListRow
        label="Category"
        value={CATEGORY_LABELS[plan.category]}
        {...(!isHandedOff(plan) && {
          ...categoryMenuTrigger,
          trailing: <Icon name="select" size={20} color="textTertiary" />,
        })}
      />
      <TextRow
        label="Destination note"
        placeholder="Where is it going?"
        maxLength={destinationNote.maxLength}
        isNote
        {...destination}
      />
      <TextRow
        label="Pack notes"
        placeholder="Wrapping, padding, what goes on top"
        maxLength={packNotes.maxLength}
        isNote
        {...notes}
      />
    </FormSection>
  );
};
