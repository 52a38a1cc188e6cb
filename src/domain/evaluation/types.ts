import type { Box, ChecklistItem, PackItem, PackPlan, Settings } from '@/domain/records/types';

export type EvaluationSettings = Pick<Settings, 'dimDivisor' | 'voidThreshold' | 'tightThreshold'>;

export type PlanInput = {
  plan: PackPlan;
  box: Box | null;
  items: readonly PackItem[];
  checklist: readonly ChecklistItem[];
  settings: EvaluationSettings;
};

export type VoidState = 'voidRisk' | 'good' | 'tight' | 'overstuffed';
export type BudgetState = 'overBudget' | 'exceedsSaleValue' | 'unset' | 'withinBudget';

export type Blocker =
  | {
      kind:
        | 'noBox'
        | 'noItems'
        | 'overstuffed'
        | 'voidRisk'
        | 'noDestination'
        | 'noPackNotes'
        | 'noEstimate'
        | 'exceedsSaleValue';
    }
  | { kind: 'itemDoesNotFit'; itemId: string; itemName: string }
  | { kind: 'overBudget'; amount: number }
  | { kind: 'checklistIncomplete'; remainingCount: number };

export type NextAction = Blocker | { kind: 'moveToReady' | 'markPacked' | 'handOff' | 'done' };

export type Evaluation = {
  itemVolume: number;
  boxVolume: number | null;
  fitPct: number | null;
  voidState: VoidState | null;
  actualWeight: number;
  dimWeight: number | null;
  billableWeight: number;
  budgetState: BudgetState;
  blockers: Blocker[];
  nextAction: NextAction;
  hasFragileItem: boolean;
  needsCushioning: boolean;
};
