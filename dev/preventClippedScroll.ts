/**
 * A browser scrolls a clipped view to reveal a focused input, such as one in a sheet that is still
 * sliding in. A native view never does, so that scroll is undone.
 */
export const preventClippedScroll = (): void => {
  document.addEventListener(
    'scroll',
    ({ target }) => {
      if (target instanceof HTMLElement && getComputedStyle(target).overflow === 'hidden') {
        target.scrollTo(0, 0);
      }
    },
    { capture: true },
  );
};
