import { atom } from 'jotai';

import type { Toast, ToastContent } from '@/lib/types/Toast';

// Deleting an item can raise two toasts at once: Undo and the lane fallback.
const MAX_TOAST_COUNT = 2;

const lastToastIdAtom = atom(0);

export const toastsAtom = atom<Toast[]>([]);

export const showToastAtom = atom(null, (get, set, content: ToastContent) => {
  const id = get(lastToastIdAtom) + 1;
  const otherToasts = get(toastsAtom).filter(
    (toast) => toast.onUndo !== undefined || toast.message !== content.message,
  );

  set(lastToastIdAtom, id);
  set(toastsAtom, [...otherToasts, { ...content, id }].slice(-MAX_TOAST_COUNT));
});

export const dismissToastAtom = atom(null, (_get, set, id: number) => {
  set(toastsAtom, (toasts) => toasts.filter((toast) => toast.id !== id));
});

/** For a change after which a deleted record could not be restored. */
export const dismissUndoToastsAtom = atom(null, (_get, set) => {
  set(toastsAtom, (toasts) => toasts.filter((toast) => toast.onUndo === undefined));
});
