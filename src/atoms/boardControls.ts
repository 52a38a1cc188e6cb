import { atom } from 'jotai';

import type { BoardFilter } from '@/domain/board/boardQueries';
import type { Lane } from '@/domain/records/types';

import { dataGenerationAtom } from './lifecycle';

export const NO_FILTER: BoardFilter = { query: '', isBlockedOnly: false };

/**
 * The board mounts again when the window changes between one and two panes, so its controls keep
 * their state in atoms. Replacing all data resets them.
 */
const controlAtomsAtom = atom((get) => ({
  dataGeneration: get(dataGenerationAtom),
  filterAtom: atom(NO_FILTER),
  laneAtom: atom<Lane>('planning'),
}));

export const boardFilterAtom = atom(
  (get) => get(get(controlAtomsAtom).filterAtom),
  (get, set, filter: BoardFilter) => set(get(controlAtomsAtom).filterAtom, filter),
);

/** The lane in view, where the lanes are swiped. */
export const activeLaneAtom = atom(
  (get) => get(get(controlAtomsAtom).laneAtom),
  (get, set, lane: Lane) => set(get(controlAtomsAtom).laneAtom, lane),
);

/** Brings the card of a new plan into view. */
export const showPlanningLaneAtom = atom(null, (_get, set) => {
  set(boardFilterAtom, NO_FILTER);
  set(activeLaneAtom, 'planning');
});
