/** Firebase did not answer. Expected while offline, so it is not reported as a fault. */
export class RemoteUnavailableError extends Error {}

/** The edit could not be stored, even after the stored replica was removed to make room. */
export class StorageFullError extends Error {}
