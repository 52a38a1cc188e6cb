/**
 * Inserts `element` into `elements`, which is in ascending order of `getKey`, after any elements
 * with the same key.
 */
export const insertSorted = <Element>(
  elements: Element[],
  element: Element,
  getKey: (element: Element) => number,
): void => {
  const key = getKey(element);
  let low = 0;
  let high = elements.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (getKey(elements[middle] ?? element) <= key) low = middle + 1;
    else high = middle;
  }
  elements.splice(low, 0, element);
};
