import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { fieldsAtom, formatterAtom } from '@/atoms/appData';
import { FormSection } from '@/components/form/FormSection';
import { NumberRow } from '@/components/form/NumberRow';
import type { PackPlan } from '@/domain/records/types';
import { BLANK_VALUE } from '@/lib/format/labels';
import type { InputRefs } from '@/screens/editor/useNextAction';
import { usePlanField } from '@/screens/editor/usePlanField';

type PostageSectionProps = { plan: PackPlan; inputRefs: InputRefs };

export const PostageSection = ({ plan, inputRefs }: PostageSectionProps): ReactElement => {
  const { money } = useAtomValue(fieldsAtom);
  const { currency } = useAtomValue(formatterAtom);

  const saleValue = usePlanField(plan, 'saleValue', money);
  const budget = usePlanField(plan, 'postageBudget', money, inputRefs.postageBudget);
  const estimate = usePlanField(plan, 'postageEstimate', money, inputRefs.postageEstimate);

  const moneyProps = { unit: currency, placeholder: BLANK_VALUE };

  return (
    <FormSection title="Postage">
      <NumberRow
        label="Sale value"
        hint={saleValue.readOnly ? undefined : 'Leave blank for gifts and returns'}
        {...moneyProps}
        {...saleValue}
      />
      <NumberRow label="Budget" {...moneyProps} {...budget} />
      <NumberRow label="Estimate" {...moneyProps} {...estimate} />
    </FormSection>
  );
};
