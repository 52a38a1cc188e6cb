/** A browser scrolls a clipped view to a focused input, as in a sheet that is still sliding in. */
const undoClippedScroll = ({ target }: Event): void => {
  if (target instanceof HTMLElement && getComputedStyle(target).overflow === 'hidden') {
    target.scrollTo(0, 0);
  }
};

/** A browser moves the focus to a pressed control. */
const keepInputFocus = (event: MouseEvent): void => {
  if (event.target instanceof Element && event.target.closest('button, [role=radio]')) {
    event.preventDefault();
  }
};

/** Removes the two focus behaviors that a browser has and a device does not. */
export const emulateNativeFocus = (): void => {
  document.addEventListener('scroll', undoClippedScroll, { capture: true });
  document.addEventListener('mousedown', keepInputFocus);
};
