import { type ReactElement, useDeferredValue } from 'react';
import { View } from 'react-native';

import { Page } from '@/components/layout/Page';
import type { PlanView } from '@/domain/board/types';
import { isHandedOff } from '@/domain/plans/isHandedOff';
import { useScrollOffset } from '@/hooks/useScrollOffset';
import type { OpenPlan } from '@/lib/types/OpenPlan';
import { InvalidInputsContext } from '@/providers/InvalidInputsContext';
import { usePlanMenuEntries } from '@/screens/shared/usePlanMenuEntries';

import { ActionBar } from './ActionBar';
import { BoxSection } from './box/BoxSection';
import { EditorScrollView } from './EditorScrollView';
import { EditorHeader } from './header/EditorHeader';
import { HandedOffNotice } from './header/HandedOffNotice';
import { PlanChips } from './header/PlanChips';
import { TitleInput } from './header/TitleInput';
import { ItemsSection } from './items/ItemsSection';
import { OrderSection } from './order/OrderSection';
import { PostageSection } from './order/PostageSection';
import { ResultsPanel } from './results/ResultsPanel';
import { useInvalidInputs } from './useInvalidInputs';
import { useNextAction } from './useNextAction';

export type PlanEditorProps = {
  view: PlanView;
  isNew: boolean;
  onClose: () => void;
  onOpenPacket: () => void;
  onOpenPlan: OpenPlan;
};

export const PlanEditor = ({
  view,
  isNew,
  onClose,
  onOpenPacket,
  onOpenPlan,
}: PlanEditorProps): ReactElement => {
  const [scrollOffset, handleScroll] = useScrollOffset();
  const { getLaneEntries, getPlanEntries } = usePlanMenuEntries(view, onOpenPlan);
  const { firstInvalidInput, registerInvalidInput } = useInvalidInputs();
  const { inputRefs, onAction, onOpenChecklist } = useNextAction(view, onClose);

  // The sections below the first screen mount after it is painted, so the plan opens sooner.
  const isFirstFrameShown = useDeferredValue(true, false);

  const { plan, box, items } = view;
  const isReadOnly = isHandedOff(plan);

  return (
    <Page>
      <EditorHeader
        title={plan.title}
        scrollOffset={scrollOffset}
        getMenuEntries={getPlanEntries}
        onClose={onClose}
        onOpenChecklist={onOpenChecklist}
        onOpenPacket={onOpenPacket}
      />
      <InvalidInputsContext value={registerInvalidInput}>
        <EditorScrollView
          scrollOffset={scrollOffset}
          onScroll={handleScroll}
          heading={
            <>
              <View className="-mb-3 -mt-2">
                <TitleInput plan={plan} isNew={isNew} />
                <PlanChips
                  view={view}
                  getLaneEntries={getLaneEntries}
                  onOpenChecklist={onOpenChecklist}
                />
              </View>
              {plan.handedOffAt !== null && (
                <HandedOffNotice planId={plan.id} handedOffAt={plan.handedOffAt} />
              )}
            </>
          }
          results={<ResultsPanel view={view} onAction={onAction} />}
        >
          <ItemsSection planId={plan.id} items={items} isReadOnly={isReadOnly} />
          {isFirstFrameShown && (
            <>
              <BoxSection plan={plan} box={box} />
              <PostageSection plan={plan} inputRefs={inputRefs} />
              <OrderSection plan={plan} inputRefs={inputRefs} />
            </>
          )}
        </EditorScrollView>
      </InvalidInputsContext>
      <ActionBar view={view} invalidInputRef={firstInvalidInput} onAction={onAction} />
    </Page>
  );
};
