import { useSetAtom } from 'jotai';
import type { Ref } from 'react';
import type { TextInput } from 'react-native';

import { editDataAtom } from '@/atoms/commit';
import { isHandedOff } from '@/domain/plans/isHandedOff';
import { updatePlan } from '@/domain/plans/planOperations';
import type { PackPlan } from '@/domain/records/types';
import { useLiveField } from '@/hooks/useLiveField';
import { createDraft, type Field } from '@/lib/fields/draft';
import type { FieldBinding } from '@/lib/types/FieldBinding';

type PlanFieldProps<Value, Text> = { binding: FieldBinding<Value, Text>; readOnly: boolean };

/** Returns the props of an input that edits the field `name` of `plan`. */
export const usePlanField = <Name extends keyof PackPlan, Text>(
  plan: PackPlan,
  name: Name,
  field: Field<PackPlan[Name], Text>,
  inputRef?: Ref<TextInput>,
): PlanFieldProps<PackPlan[Name], Text> => {
  const editData = useSetAtom(editDataAtom);

  const binding = useLiveField(field, plan[name], (value) =>
    editData((data, context) => updatePlan(data, plan.id, { [name]: value }, context)),
  );

  // A read-only plan shows its record, not text that was left invalid.
  return isHandedOff(plan)
    ? {
        binding: { ...binding, draft: createDraft(field, plan[name]), error: undefined },
        readOnly: true,
      }
    : { binding: { ...binding, inputRef }, readOnly: false };
};
