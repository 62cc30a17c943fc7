import { EventEmitter, once } from 'node:events';

import { RemoteUnavailableError } from '@sampan/mobile/src/services/sync/errors';
import type { RemoteStore } from '@sampan/mobile/src/services/sync/ports';
import { SerialExecutor } from '@sampan/mobile/src/services/SerialExecutor';

import type { Random } from '../../../dev/sample/random';
import { sleep, waitForever } from './time';

/** "failing" is no signal. "hanging" is full bars with Firebase blocked. */
export type NetworkMode = 'online' | 'failing' | 'hanging';

export const EMPTY_CACHE_SNAPSHOT = {
  isFromCache: true,
  getAllDocuments: () => [],
  getChangedDocuments: () => [],
};

/** One device's connection to the server, with injectable faults. */
export class Network {
  /** Snapshots on their way. Until they arrive, a device can match the server only by chance. */
  undeliveredSnapshotCount = 0;
  private mode: NetworkMode = 'online';
  private modeAfterLostAcknowledgement: NetworkMode | undefined;
  private readonly events = new EventEmitter().setMaxListeners(0);

  constructor(
    private readonly random: Random,
    private readonly getLatencyMs: (random: Random) => number,
  ) {}

  setMode(mode: NetworkMode): void {
    if (mode === this.mode) return;
    this.mode = mode;
    this.events.emit('modeChanged');
  }

  /** The next write that the server applies gets no response, and the network enters `nextMode`. */
  loseNextAcknowledgement(nextMode: NetworkMode): void {
    this.modeAfterLostAcknowledgement = nextMode;
  }

  removeFaults(): void {
    this.modeAfterLostAcknowledgement = undefined;
    this.setMode('online');
  }

  wrapRemote(remote: RemoteStore): RemoteStore {
    const wrapRequest = (method) => async (request) => {
      await this.transmitMessage();
      const response = await remote[method](request);
      if (response === 'committed' || response?.status === 'applied') this.checkAcknowledgement();
      await this.transmitMessage();
      return response;
    };
    return {
      checkAccount: wrapRequest('checkAccount'),
      fetchDocument: wrapRequest('fetchDocument'),
      fetchDocuments: wrapRequest('fetchDocuments'),
      countDocuments: wrapRequest('countDocuments'),
      commitWrites: wrapRequest('commitWrites'),
      submitEdit: wrapRequest('submitEdit'),
      listen: (query, observer) => this.listen(remote, query, observer),
    };
  }

  /** A message that hangs is either lost, or arrives when the network returns, however late. */
  private async transmitMessage(): Promise<void> {
    await sleep(this.getLatencyMs(this.random));
    if (this.mode === 'failing') throw new RemoteUnavailableError('The network is down');
    if (this.mode === 'online') return;
    await (this.random.nextBoolean(0.5) ? waitForever() : once(this.events, 'modeChanged'));
    await this.transmitMessage();
  }

  private checkAcknowledgement(): void {
    const nextMode = this.modeAfterLostAcknowledgement;
    if (!nextMode) return;
    this.modeAfterLostAcknowledgement = undefined;
    this.setMode(nextMode);
    throw new RemoteUnavailableError('The acknowledgement was lost');
  }

  /** Like the SDK, it reports an interruption as a from-cache snapshot and resumes by itself. */
  private listen(remote: RemoteStore, query, observer): () => void {
    let closeStream: (() => void) | undefined;
    const restartStream = () => {
      closeStream?.();
      if (this.mode !== 'hanging') observer.onSnapshot(EMPTY_CACHE_SNAPSHOT);
      closeStream = this.mode === 'online' ? this.openStream(remote, query, observer) : undefined;
    };

    restartStream();
    this.events.on('modeChanged', restartStream);
    return () => {
      this.events.off('modeChanged', restartStream);
      closeStream?.();
    };
  }

  private openStream(remote: RemoteStore, query, observer): () => void {
    const executor = new SerialExecutor();
    let isOpen = true;
    let isFirstSnapshot = true;
    const deliverInOrder = (deliver) => {
      this.undeliveredSnapshotCount += 1;
      executor.run(async () => {
        await sleep(this.getLatencyMs(this.random));
        this.undeliveredSnapshotCount -= 1;
        if (isOpen) deliver();
      });
    };

    const unsubscribe = remote.listen(query, {
      onSnapshot(snapshot) {
        // The worst case: the SDK reported every change while its snapshots were from the cache.
        const overrides = isFirstSnapshot && { getChangedDocuments: () => [] };
        isFirstSnapshot = false;
        deliverInOrder(() => observer.onSnapshot({ ...snapshot, ...overrides }));
      },
      onError: (error) =>
        deliverInOrder(() => {
          isOpen = false;
          observer.onError(error);
        }),
    });
    return () => {
      isOpen = false;
      unsubscribe();
    };
  }
}
