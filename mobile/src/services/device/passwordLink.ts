/** The code of the mailed link that opened the app. Those links open the web app, never a phone's. */
export function getPasswordLinkCode(): string | null {
  return null;
}
