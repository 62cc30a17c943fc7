import { RequestRejectedError } from '@sampan/domain/api/callable';
import { getSizeRejection } from '@sampan/domain/api/transfer';
import { getFileExtension } from '@sampan/domain/files/fileName';
import { uploadLibraryFileContract, type UploadedFile } from '@sampan/domain/library/api';

import { pickFile } from '../../services/device/files/pickFile';
import type { PickedFile } from '../../services/device/files/types';
import { useFileTransfer } from '../../store/useFileTransfer';

/** Rejects an empty or oversized file as soon as it is picked. */
export async function pickDocumentFile(): Promise<PickedFile | undefined> {
  const file = await pickFile();
  const sizeRejection = file && getSizeRejection(uploadLibraryFileContract, file.sizeBytes);
  if (sizeRejection) throw new RequestRejectedError(sizeRejection);
  return file;
}

export function useDocumentUpload() {
  const { upload, progress, cancel } = useFileTransfer();

  /** Resolves to undefined when cancelled. */
  const uploadFile = async (file: PickedFile): Promise<UploadedFile | undefined> => {
    const response = await upload(uploadLibraryFileContract, null, file);
    return response && { fileId: response.fileId, fileExtension: getFileExtension(file.name) };
  };

  return { uploadFile, progress, cancel };
}
