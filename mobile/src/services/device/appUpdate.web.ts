export function getUpdateAction(): () => Promise<void> {
  return async () => window.location.reload();
}
