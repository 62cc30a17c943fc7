export interface StoredFile {
  fileId: string;
  sizeBytes: number;
  /** Epoch milliseconds. */
  createdAt: number;
}

/** Holds the bytes of documents. A file is written once and is never visible in part. */
export interface FileStore {
  writeFile(fileId: string, content: Buffer): Promise<void>;
  readFile(fileId: string): Promise<Buffer | undefined>;
  findFile(fileId: string): Promise<StoredFile | undefined>;
  listFiles(): Promise<StoredFile[]>;
  /** Succeeds if the file does not exist. */
  deleteFile(fileId: string): Promise<void>;
}

/** Returns `fileId` if it is safe as the last segment of a path or an object name. */
export function requireValidFileId(fileId: string): string {
  if (!/^[\w-]{1,100}$/.test(fileId)) throw new Error(`Invalid fileId: ${JSON.stringify(fileId)}`);
  return fileId;
}
