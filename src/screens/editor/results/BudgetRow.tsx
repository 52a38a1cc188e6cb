import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { formatterAtom } from '@/atoms/appData';
import { ListRow } from '@/components/form/ListRow';
import type { PlanView } from '@/domain/board/types';
import { describeBudgetState } from '@/lib/format/planText';

type BudgetRowProps = { view: PlanView };

export const BudgetRow = ({ view }: BudgetRowProps): ReactElement => {
  const formatter = useAtomValue(formatterAtom);

  const { formatAmount, formatMoney } = formatter;
  const { postageEstimate, postageBudget, saleValue } = view.plan;
  const { budgetState } = view.evaluation;
  const state = describeBudgetState(view, formatter);

  if (budgetState === 'unset') {
    return <ListRow icon="budget" iconColor="textSecondary" label="Budget check" value={state} />;
  }

  return (
    <ListRow
      icon="budget"
      iconColor={budgetState === 'withinBudget' ? 'green' : 'red'}
      label={state}
      value={
        budgetState === 'exceedsSaleValue'
          ? `Budget ${formatAmount(postageBudget)}, sale ${formatMoney(saleValue)}`
          : `${formatAmount(postageEstimate)} of ${formatMoney(postageBudget)}`
      }
    />
  );
};
