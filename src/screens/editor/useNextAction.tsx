import { useSetAtom } from 'jotai';
import { createRef, type RefObject, useState } from 'react';
import { Keyboard, type TextInput } from 'react-native';

import { handOffPlanAtom, movePlanAtom } from '@/atoms/planActions';
import { focusInput } from '@/components/form/focusInput';
import type { PlanView } from '@/domain/board/types';
import type { NextAction } from '@/domain/evaluation/types';
import { isHandedOff } from '@/domain/plans/isHandedOff';
import type { Lane } from '@/domain/records/types';
import { useShowOverlay } from '@/hooks/useOverlay';

import { BoxPickerSheet } from './box/BoxPickerSheet';
import { ChecklistSheet } from './checklist/ChecklistSheet';
import { ItemSheet } from './items/ItemSheet';

/** The inputs that can clear a blocker. */
export type InputRefs = Record<
  'destinationNote' | 'packNotes' | 'postageEstimate' | 'postageBudget',
  RefObject<TextInput | null>
>;

export type ActionHandler = (kind: NextAction['kind']) => void;

type NextActionControls = {
  inputRefs: InputRefs;
  onAction: ActionHandler;
  onOpenChecklist: () => void;
};

/** Performs a next action, or leads to the fix of a blocker. */
export const useNextAction = ({ plan }: PlanView, onDone: () => void): NextActionControls => {
  const showOverlay = useShowOverlay();

  const movePlan = useSetAtom(movePlanAtom);
  const handOffPlan = useSetAtom(handOffPlanAtom);

  const [inputRefs] = useState<InputRefs>(() => ({
    destinationNote: createRef(),
    packNotes: createRef(),
    postageEstimate: createRef(),
    postageBudget: createRef(),
  }));

  const openBoxPicker = (): void => showOverlay(<BoxPickerSheet planId={plan.id} />);
  const openChecklist = (): void => showOverlay(<ChecklistSheet planId={plan.id} />);
  const focusField = (name: keyof InputRefs): void => focusInput(inputRefs[name].current);
  const moveToLane = (lane: Lane): void => {
    Keyboard.dismiss();
    movePlan(plan.id, lane);
  };

  const handlers: Record<NextAction['kind'], () => void> = {
    noBox: openBoxPicker,
    noItems: () => showOverlay(<ItemSheet planId={plan.id} />),
    itemDoesNotFit: openBoxPicker,
    overstuffed: openBoxPicker,
    voidRisk: openBoxPicker,
    noDestination: () => focusField('destinationNote'),
    noPackNotes: () => focusField('packNotes'),
    noEstimate: () => focusField('postageEstimate'),
    overBudget: () => focusField('postageEstimate'),
    exceedsSaleValue: () => focusField('postageBudget'),
    checklistIncomplete: openChecklist,
    moveToReady: () => moveToLane('ready'),
    markPacked: () => moveToLane('packed'),
    handOff: () => void handOffPlan(plan.id),
    done: onDone,
  };

  // The blockers of a read-only plan can be cleared only after it moves back.
  const handleAction: ActionHandler = (kind) =>
    isHandedOff(plan) && kind !== 'done' ? moveToLane('planning') : handlers[kind]();

  return { inputRefs, onAction: handleAction, onOpenChecklist: openChecklist };
};
