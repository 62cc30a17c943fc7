export interface PickedFile {
  uri: string;
  name: string;
  sizeBytes: number;
}

/** Identifies a download on the device. `key` and `version` must be valid path segments. */
export interface SavedFile {
  /** The device keeps one file for each key. */
  key: string;
  /** A download of another version replaces it. */
  version: string;
  name: string;
  mimeType: string;
  /** A phone keeps the file in its cache directory, which no backup includes. */
  isTemporary?: boolean;
}

export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** `totalBytes` is not positive when it is unknown. */
  onProgress: (transferredBytes: number, totalBytes: number) => void;
}

export interface TransferResponse {
  status: number;
  /** Empty for a successful download. */
  body: string;
}
