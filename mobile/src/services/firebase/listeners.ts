import {
  decodeDocument,
  encodeValue,
  type FieldValueFactory,
} from '@sampan/domain/records/documentCodec';
import {
  collection,
  disableNetwork,
  enableNetwork,
  increment,
  onSnapshot,
  query,
  serverTimestamp,
  Timestamp,
  where,
  type Firestore,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';

import type { RemoteStore } from '../sync/ports';

const fieldValues: FieldValueFactory = {
  createTimestamp: (instant) => Timestamp.fromMillis(instant),
  createServerTimestamp: serverTimestamp,
  createIncrement: () => increment(1),
};

const decodeSnapshot = (document: QueryDocumentSnapshot) =>
  decodeDocument(document.id, document.data());

export function createListenFunction(firestore: Firestore): RemoteStore['listen'] {
  let listenerCount = 0;

  return (spec, observer) => {
    if (listenerCount === 0) {
      // Discards a stream that hangs and the SDK's own backoff, which grows to 60 seconds.
      Promise.all([disableNetwork(firestore), enableNetwork(firestore)]).catch(observer.onError);
    }
    listenerCount += 1;

    const constraints = (spec.filters ?? []).map(([field, operator, value]) =>
      where(field, operator, encodeValue(field, value, fieldValues)),
    );
    const unsubscribe = onSnapshot(
      query(collection(firestore, spec.collection), ...constraints),
      { includeMetadataChanges: true },
      (snapshot) =>
        observer.onSnapshot({
          isFromCache: snapshot.metadata.fromCache,
          getAllDocuments: () => snapshot.docs.map(decodeSnapshot),
          getChangedDocuments: () =>
            snapshot
              .docChanges()
              .filter(({ type }) => type !== 'removed')
              .map(({ doc }) => decodeSnapshot(doc)),
        }),
      observer.onError,
    );
    return () => {
      listenerCount -= 1;
      unsubscribe();
    };
  };
}
