import type { DownloadContract, UploadContract } from '@sampan/domain/api/transfer';
import { useEffect, useRef, useState } from 'react';
import type * as z from 'zod';

import type { PickedFile, SavedFile } from '../services/device/files/types';
import { downloadFile, uploadFile, type TransferOptions } from '../services/firebase/fileTransfers';
import { useServices } from './appServices';
import { useSession } from './session/hooks';

/**
 * Runs one upload or download at a time. Both reject at once while offline, and resolve to
 * undefined when cancelled, which unmounting also does.
 */
export function useFileTransfer() {
  const { firebase } = useServices();
  const { runOnlineRequest } = useSession();
  const [progress, setProgress] = useState<number>();
  const controllerRef = useRef<AbortController>(undefined);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runTransfer<Result>(transfer: (options: TransferOptions) => Promise<Result>) {
    const controller = new AbortController();
    controllerRef.current = controller;
    try {
      setProgress(0);
      return await runOnlineRequest(() =>
        transfer({ signal: controller.signal, onProgress: setProgress }),
      );
    } catch (error) {
      if (controller.signal.aborted) return undefined;
      throw error;
    } finally {
      setProgress(undefined);
    }
  }

  return {
    /** From 0 to 1 during a transfer, otherwise undefined. */
    progress,
    cancel: () => controllerRef.current?.abort(),

    upload: <Request extends z.ZodType, Response extends z.ZodType>(
      contract: UploadContract<Request, Response>,
      request: z.input<Request>,
      file: PickedFile,
    ) => runTransfer((options) => uploadFile(firebase, contract, request, file, options)),

    download: <Request extends z.ZodType>(
      contract: DownloadContract<Request>,
      request: z.input<Request>,
      savedFile: SavedFile,
    ) => runTransfer((options) => downloadFile(firebase, contract, request, savedFile, options)),
  };
}
