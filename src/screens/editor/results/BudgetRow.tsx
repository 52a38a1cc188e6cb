import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { formatterAtom } from '@/atoms/appData';
import { ListRow } from '@/components/form/ListRow';
import type { PlanView } from '@/domain/board/types';
import type { BudgetState } from '@/domain/evaluation/types';
import type { ColorName } from '@/lib/constants/colors';
import { describeBudgetState } from '@/lib/format/planText';

const STATE_COLORS: Record<BudgetState, ColorName> = {
  unset: 'textSecondary',
  withinBudget: 'green',
  overBudget: 'red',
  exceedsSaleValue: 'red',
};

type BudgetRowProps = { view: PlanView };

export const BudgetRow = ({ view }: BudgetRowProps): ReactElement => {
  const formatter = useAtomValue(formatterAtom);

  const { postageEstimate, postageBudget } = view.plan;
  const state = describeBudgetState(view, formatter);
  const iconColor = STATE_COLORS[view.evaluation.budgetState];

  return postageEstimate === null || postageBudget === null ? (
    <ListRow icon="budget" iconColor={iconColor} label="Postage budget" value={state} />
  ) : (
    <ListRow
      icon="budget"
      iconColor={iconColor}
      label={state}
      value={`${formatter.formatAmount(postageEstimate)} of ${formatter.formatMoney(postageBudget)}`}
    />
  );
};
