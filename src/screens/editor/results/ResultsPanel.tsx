import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FormSection } from '@/components/form/FormSection';
import { ListRow } from '@/components/form/ListRow';
import type { PlanView } from '@/domain/board/types';
import { isFitBlocker } from '@/domain/evaluation/findBlockers';
import { isHandedOff } from '@/domain/plans/isHandedOff';
import { useArrangements } from '@/screens/editor/useArrangements';
import type { ActionHandler } from '@/screens/editor/useNextAction';

import { ArrangementRow } from './ArrangementRow';
import { BestFitRow } from './BestFitRow';
import { BlockerRow } from './BlockerRow';
import { BudgetRow } from './BudgetRow';
import { FitGauge } from './FitGauge';
import { FitSummary } from './FitSummary';
import { WeightTiles } from './WeightTiles';

type ResultsPanelProps = { view: PlanView; onAction: ActionHandler };

export const ResultsPanel = ({ view, onAction }: ResultsPanelProps): ReactElement => {
  const { plan, box, items, settings, evaluation } = view;
  const hasContents = box !== null && items.length > 0;
  const getArrangement = useArrangements(hasContents ? [box] : [], items);

  const arrangement = hasContents ? getArrangement(box) : undefined;
  const canChangeBox = items.length > 0 && !isHandedOff(plan);
  const hasArrangementWarning = arrangement !== undefined && arrangement.status !== 'feasible';

  // The one-tap fix follows the first blocker that a box can clear, or else the warning.
  const boxBlocker = evaluation.blockers.find(
    (blocker) => blocker.kind === 'noBox' || isFitBlocker(blocker),
  );
  const bestFitRow = canChangeBox && <BestFitRow view={view} />;

  return (
    <FormSection>
      <View className="gap-3 p-3.5">
        <FitSummary view={view} arrangement={arrangement} />
        <FitGauge
          fitPct={evaluation.fitPct}
          voidState={evaluation.voidState}
          thresholds={settings}
        />
        <WeightTiles evaluation={evaluation} />
      </View>
      {hasContents && (
        <View>
          <ArrangementRow box={box} items={items} arrangement={arrangement} />
          {hasArrangementWarning && !boxBlocker && bestFitRow}
        </View>
      )}
      {evaluation.needsCushioning && (
        <ListRow icon="fragile" iconColor="orange" label="Fragile items need cushioning room" />
      )}
      <BudgetRow view={view} />
      {evaluation.blockers.map((blocker) => (
        <View key={blocker.kind === 'itemDoesNotFit' ? `item-${blocker.itemId}` : blocker.kind}>
          <BlockerRow view={view} blocker={blocker} onAction={onAction} />
          {blocker === boxBlocker && bestFitRow}
        </View>
      ))}
      {evaluation.blockers.length === 0 && (
        <ListRow icon="success" iconColor="green" label="Nothing blocks this parcel" />
      )}
    </FormSection>
  );
};
