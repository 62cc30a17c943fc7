/** The one place where unexpected failures are logged. `operation` completes "Failed to …". */
export function reportError(operation: string, error: unknown): void {
  console.error(`Failed to ${operation}:`, error);
}
