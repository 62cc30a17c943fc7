import { useEffect } from 'react';

import { colors, radii, tones } from '../config/theme';
import { correctTabOrder } from './tabOrder.web';

const PAGE_CSS = `
  :root { color-scheme: dark; scrollbar-color: ${colors.inputBorder} transparent; }
  * { scrollbar-width: thin; }
  textarea { field-sizing: content; }
  main { outline: 1px solid ${colors.border}; }
  :where(:focus-visible) { outline: 2px solid ${tones.accentOnTint}; border-radius: ${radii.chip}px; }
  @media (hover: hover) {
    [tabindex="0"]:hover { filter: brightness(1.1); }
  }
`;

/** Scrollbars, focus rings, hover and tab order, which React Native's styles cannot express. */
export function BrowserSupport() {
  useEffect(() => {
    // In the capture phase, because a text input stops its key events.
    document.addEventListener('keydown', correctTabOrder, true);
    return () => document.removeEventListener('keydown', correctTabOrder, true);
  }, []);
  return <style>{PAGE_CSS}</style>;
}
