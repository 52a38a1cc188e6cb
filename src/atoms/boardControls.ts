import { atom } from 'jotai';

import type { BoardFilter } from '@/domain/board/boardQueries';
import type { Lane } from '@/domain/records/types';

import { dataGenerationAtom } from './lifecycle';

export const NO_FILTER: BoardFilter = { query: '', isBlockedOnly: false };

/**
 * The board mounts again when the window changes between one and two panes, so its controls keep
 * their state in atoms. Replacing all data resets them.
 */
export const boardControlsAtom = atom((get) => ({
  dataGeneration: get(dataGenerationAtom),
  filterAtom: atom(NO_FILTER),
  activeLaneAtom: atom<Lane>('planning'),
}));
