import type { Evaluation, PlanInput } from '@/domain/evaluation/types';
import type { Lane } from '@/domain/records/types';

/** A plan with its box, its sorted rows and its derived values. */
export type PlanView = PlanInput & { evaluation: Evaluation };

/** The plans of each lane, newest first. */
export type Board = Record<Lane, readonly PlanView[]>;
