const TAB_STOP_SELECTOR = ':is(input, select, textarea, [tabindex="0"]):not(:disabled)';

/** FlashList positions its cells with an inline `top`. Other elements keep their document order. */
const getCellTop = (element: HTMLElement) => parseFloat(element.style.top) || 0;

const isVisible = (element: Element) => getComputedStyle(element).visibility === 'visible';

function listTabStops(element: HTMLElement): HTMLElement[] {
  if (element.matches(TAB_STOP_SELECTOR)) return [element];
  return Array.from(element.children)
    .filter((child) => child instanceof HTMLElement)
    .sort((first, second) => getCellTop(first) - getCellTop(second))
    .flatMap(listTabStops);
}

/** Makes Tab follow the screen where a list has recycled its rows out of document order. */
export function correctTabOrder(event: KeyboardEvent): void {
  const { key, shiftKey, target } = event;
  if (key !== 'Tab' || !(target instanceof HTMLElement)) return;
  const scope = target.closest<HTMLElement>('main, [role="dialog"]');
  if (!scope || !target.matches(TAB_STOP_SELECTOR) || !isVisible(target)) return;

  const findNextStop = (stops: HTMLElement[]) => {
    const visibleStops = stops.filter(isVisible);
    return visibleStops[visibleStops.indexOf(target) + (shiftKey ? -1 : 1)];
  };
  const nextOnScreen = findNextStop(listTabStops(scope));
  const nextInDocument = findNextStop(Array.from(scope.querySelectorAll(TAB_STOP_SELECTOR)));
  if (nextOnScreen === nextInDocument) return;

  event.preventDefault();
  // Past the last row, focus returns to the first control.
  (nextOnScreen ?? listTabStops(scope).find(isVisible))?.focus();
}
