import {
  decodeDocument,
  encodeDocument,
  encodeValue,
  type FieldValueFactory,
} from '@sampan/domain/records/documentCodec';
import type { QuerySpec } from '@sampan/domain/records/query';
import {
  collection,
  doc,
  documentId,
  getCount,
  getDoc,
  getDocs,
  increment,
  limit,
  orderBy,
  query,
  serverTimestamp,
  startAfter,
  Timestamp,
  where,
  writeBatch,
  type Firestore,
  type QueryConstraint,
} from 'firebase/firestore/lite';

import type { RemoteStore } from '../sync/ports';
import { getErrorCode, rethrowRequestError } from './errors';

const fieldValues: FieldValueFactory = {
  createTimestamp: (instant) => Timestamp.fromMillis(instant),
  createServerTimestamp: serverTimestamp,
  createIncrement: () => increment(1),
};

function buildQuery(firestore: Firestore, spec: QuerySpec) {
  const { filters = [], orderBy: orders = [], startAfter: cursor } = spec;
  const toFieldPath = (field: string) => (field === 'id' ? documentId() : field);
  const constraints: QueryConstraint[] = [
    ...filters.map(([field, operator, value]) =>
      where(toFieldPath(field), operator, encodeValue(field, value, fieldValues)),
    ),
    ...orders.map(([field, direction]) => orderBy(toFieldPath(field), direction)),
  ];
  if (cursor) {
    const values = orders.map(([field], index) => encodeValue(field, cursor[index], fieldValues));
    constraints.push(startAfter(...values));
  }
  if (spec.limit !== undefined) constraints.push(limit(spec.limit));
  return query(collection(firestore, spec.collection), ...constraints);
}

/** Rejects with the SDK's own error. */
export async function readDocument(firestore: Firestore, path: string) {
  const snapshot = await getDoc(doc(firestore, path));
  return snapshot.exists() ? decodeDocument(snapshot.id, snapshot.data()) : undefined;
}

type RestRequests = Pick<
  RemoteStore,
  'fetchDocument' | 'fetchDocuments' | 'countDocuments' | 'commitWrites'
>;

export function createRestRequests(firestore: Firestore): RestRequests {
  return {
    async fetchDocument(path) {
      try {
        return await readDocument(firestore, path);
      } catch (error) {
        return getErrorCode(error) === 'permission-denied' ? undefined : rethrowRequestError(error);
      }
    },

    async fetchDocuments(spec) {
      const snapshot = await getDocs(buildQuery(firestore, spec)).catch(rethrowRequestError);
      return snapshot.docs.map((document) => decodeDocument(document.id, document.data()));
    },

    async countDocuments(spec) {
      const snapshot = await getCount(buildQuery(firestore, spec)).catch(rethrowRequestError);
      return snapshot.data().count;
    },

    async commitWrites(writes) {
      const batch = writeBatch(firestore);
      for (const { operation, path, data } of writes) {
        const encoded = encodeDocument(data, fieldValues);
        if (operation === 'set') batch.set(doc(firestore, path), encoded);
        else batch.update(doc(firestore, path), encoded);
      }
      try {
        await batch.commit();
        return 'committed';
      } catch (error) {
        const code = getErrorCode(error);
        const isDenied = code === 'permission-denied' || code === 'not-found';
        return isDenied ? 'denied' : rethrowRequestError(error);
      }
    },
  };
}
