/** Firebase Auth appends these parameters to the action URL of its mail templates. */
export function getPasswordLinkCode(): string | null {
  const parameters = new URLSearchParams(window.location.search);
  return parameters.get('mode') === 'resetPassword' ? parameters.get('oobCode') || null : null;
}
