import { ACCOUNT_DISABLED, RequestRejectedError } from '@sampan/domain/api/callable';
import type { DownloadContract, UploadContract } from '@sampan/domain/api/transfer';
import { useEffect, useRef, useState } from 'react';
import type * as z from 'zod';

import type { PickedFile, SavedFile } from '../services/device/files/types';
import { downloadFile, uploadFile, type TransferOptions } from '../services/firebase/fileTransfers';
import { RemoteUnavailableError } from '../services/sync/errors';
import { useServices } from './services';
import { useSession } from './session/hooks';

/**
 * Runs one upload or download at a time. Both reject at once while offline, and resolve to
 * undefined when cancelled, which unmounting also does.
 */
export function useFileTransfer() {
  const { firebase } = useServices();
  const { engine } = useSession();
  const [progress, setProgress] = useState<number>();
  const controllerRef = useRef<AbortController>(undefined);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runTransfer<Result>(transfer: (options: TransferOptions) => Promise<Result>) {
    const controller = new AbortController();
    controllerRef.current = controller;
    try {
      if (engine.getState().connectionStatus === 'offline') {
        throw new RemoteUnavailableError('A file transfer needs a connection');
      }
      setProgress(0);
      return await transfer({ signal: controller.signal, onProgress: setProgress });
    } catch (error) {
      if (controller.signal.aborted) return undefined;
      const isDisabled = error instanceof RequestRejectedError && error.reason === ACCOUNT_DISABLED;
      if (isDisabled || error instanceof RemoteUnavailableError) engine.syncNow();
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
