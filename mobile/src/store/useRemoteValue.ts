import { useEffect, useMemo, useState } from 'react';

import { reportError } from '../services/reportError';
import { RemoteUnavailableError } from '../services/sync/errors';
import { useSyncState } from './session/hooks';

export interface RemoteValue<Value> {
  status: 'loading' | 'loaded' | 'offline' | 'failed';
  /** The last result of the current `load`. It stays while reloading and while offline. */
  value: Value | undefined;
  reload: () => void;
}

/** Runs `load` while online, and again after each reconnect and whenever its identity changes. */
export function useRemoteValue<Value>(load: () => Promise<Value>): RemoteValue<Value> {
  const connectionStatus = useSyncState((state) => state.connectionStatus);
  const [reloadCount, setReloadCount] = useState(0);
  const request = useMemo(
    () => ({ load, connectionStatus, reloadCount }),
    [load, connectionStatus, reloadCount],
  );
  const [loaded, setLoaded] = useState<{ request: typeof request; value: Value }>();
  const [failedRequest, setFailedRequest] = useState<typeof request>();

  useEffect(() => {
    if (request.connectionStatus !== 'online') return;
    let isCurrent = true;
    request.load().then(
      (value) => isCurrent && setLoaded({ request, value }),
      (error: unknown) => {
        if (!isCurrent) return;
        if (!(error instanceof RemoteUnavailableError)) reportError('load from the server', error);
        setFailedRequest(request);
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [request]);

  let status: RemoteValue<Value>['status'] = 'loading';
  if (connectionStatus === 'offline') status = 'offline';
  else if (loaded?.request === request) status = 'loaded';
  else if (failedRequest === request) status = 'failed';

  return {
    status,
    value: loaded?.request.load === load ? loaded.value : undefined,
    reload: () => setReloadCount((count) => count + 1),
  };
}
