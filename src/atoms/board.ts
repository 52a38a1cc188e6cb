import { atom } from 'jotai';
import { selectAtom } from 'jotai/utils';

import { buildBoard } from '@/domain/board/buildBoard';
import type { Board } from '@/domain/board/types';
import { updateBoard } from '@/domain/board/updateBoard';
import type { AppData } from '@/domain/records/types';

import { appDataAtom } from './appData';

type BoardSnapshot = { data: AppData; board: Board };

const boardSnapshotAtom = selectAtom<AppData, BoardSnapshot>(appDataAtom, (data, previous) => ({
  data,
  board: previous ? updateBoard(previous.board, previous.data, data) : buildBoard(data),
}));

export const boardAtom = atom((get) => get(boardSnapshotAtom).board);
