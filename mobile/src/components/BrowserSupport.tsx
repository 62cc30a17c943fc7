/** Phones need nothing of `BrowserSupport.web.tsx`. */
export function BrowserSupport() {
  return null;
}
