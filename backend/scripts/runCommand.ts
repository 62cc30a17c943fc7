import * as z from 'zod';

function describeError(error: unknown): string {
  if (error instanceof z.ZodError) return z.prettifyError(error);
  return error instanceof Error ? error.message : String(error);
}

/** Runs a command-line entry point. A failure prints its cause to stderr and exits with status 1. */
export function runCommand(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(describeError(error));
    // Not process.exit: Firestore is still sending the rollback that releases a transaction's locks.
    process.exitCode = 1;
  });
}
