import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';

import { fieldsAtom } from '@/atoms/appData';
import { CountStepper } from '@/components/form/CountStepper';
import { FieldRow } from '@/components/form/FieldRow';
import { FormSection } from '@/components/form/FormSection';
import { TextRow } from '@/components/form/TextRow';
import { ToggleRow } from '@/components/form/ToggleRow';
import { WeightRow } from '@/components/form/WeightRow';
import { matchItemSuggestions } from '@/domain/plans/itemSuggestions';
import type { ItemValues } from '@/domain/plans/rowOperations';
import type { PackItem } from '@/domain/records/types';
import { useFormField } from '@/hooks/useFormField';
import { TEXT_FIELDS } from '@/lib/fields/textFields';
import { BLANK_VALUE } from '@/lib/format/labels';
import { SizeRow } from '@/screens/shared/SizeRow';

import { createItemDrafts, type ItemDrafts } from './itemForm';
import { SuggestionChips } from './SuggestionChips';
import { useItemSuggestions } from './useItemSuggestions';

type ItemFieldsProps = {
  form: UseFormReturn<ItemDrafts, unknown, ItemValues>;
  planId: string;
  isNew: boolean;
};

export const ItemFields = ({ form, planId, isNew }: ItemFieldsProps): ReactElement => {
  const suggestions = useItemSuggestions(planId);
  const name = useFormField(form, 'name', 'l');
  const l = useFormField(form, 'l', 'w');
  const w = useFormField(form, 'w', 'h');
  const h = useFormField(form, 'h', 'unitWeight');
  const unitWeight = useFormField(form, 'unitWeight', 'count');
  const count = useFormField(form, 'count');
  const { field: fragile } = useController({ control: form.control, name: 'fragile' });

  const fields = useAtomValue(fieldsAtom);

  // A name that comes from a record, or from a suggestion, needs no suggestion.
  const matches = name.draft.source ? [] : matchItemSuggestions(suggestions, name.draft.text);

  const handleSuggestion = (item: PackItem): void => {
    form.reset(
      { ...createItemDrafts(fields, item), count: count.draft },
      { keepDefaultValues: true },
    );
  };

  return (
    <FormSection footer="Measure the item as wrapped: padding is not added to its size.">
      <View>
        <TextRow
          label="Name"
          binding={name}
          placeholder="What goes in the box?"
          maxLength={TEXT_FIELDS.itemName.maxLength}
          autoFocus={isNew}
        />
        {matches.length > 0 && (
          <SuggestionChips suggestions={matches} verb="Use" onSelect={handleSuggestion} />
        )}
      </View>
      <SizeRow bindings={{ l, w, h }} />
      <WeightRow
        label="Unit weight"
        field={fields.unitWeight}
        binding={unitWeight}
        placeholder={BLANK_VALUE}
      />
      <FieldRow label="Count" error={count.error}>
        <CountStepper label="Count" field={fields.count} binding={count} />
      </FieldRow>
      <ToggleRow label="Fragile" isOn={fragile.value} onChange={fragile.onChange} />
    </FormSection>
  );
};
