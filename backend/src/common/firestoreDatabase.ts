import {
  decodeDocument,
  encodeDocument,
  encodeValue,
  type FieldValueFactory,
} from '@sampan/domain/records/documentCodec';
import {
  FieldPath,
  FieldValue,
  Timestamp,
  type Firestore,
  type Query,
  type Transaction as FirestoreTransaction,
} from 'firebase-admin/firestore';

import type { Database, DocumentQuery, DocumentReader } from './database';

export const adminFieldValues: FieldValueFactory = {
  createTimestamp: (instant) => Timestamp.fromMillis(instant),
  createServerTimestamp: () => FieldValue.serverTimestamp(),
  createIncrement: () => FieldValue.increment(1),
};

function buildQuery(firestore: Firestore, spec: DocumentQuery): Query {
  const { filters = [], orderBy = [], startAfter, limit, select } = spec;
  const toFieldPath = (field: string) => (field === 'id' ? FieldPath.documentId() : field);

  let query: Query = firestore.collection(spec.collection);
  for (const [field, operator, value] of filters) {
    query = query.where(toFieldPath(field), operator, encodeValue(field, value, adminFieldValues));
  }
  for (const [field, direction] of orderBy) query = query.orderBy(toFieldPath(field), direction);
  if (startAfter) {
    query = query.startAfter(
      ...orderBy.map(([field], index) => encodeValue(field, startAfter[index], adminFieldValues)),
    );
  }
  if (select) query = query.select(...select);
  return limit === undefined ? query : query.limit(limit);
}

function createReader(firestore: Firestore, transaction?: FirestoreTransaction): DocumentReader {
  return {
    async getDocument(path) {
      const reference = firestore.doc(path);
      const snapshot = await (transaction?.get(reference) ?? reference.get());
      const data = snapshot.data();
      return data && decodeDocument(snapshot.id, data);
    },
    async queryDocuments(spec) {
      const query = buildQuery(firestore, spec);
      const snapshot = await (transaction?.get(query) ?? query.get());
      return snapshot.docs.map((document) => decodeDocument(document.id, document.data()));
    },
  };
}

export function createFirestoreDatabase(firestore: Firestore): Database {
  return {
    ...createReader(firestore),

    async countDocuments(spec) {
      const snapshot = await buildQuery(firestore, spec).count().get();
      return snapshot.data().count;
    },

    runTransaction: (callback) =>
      firestore.runTransaction(async (transaction) => {
        const bufferedWrites: (() => void)[] = [];
        const result = await callback({
          ...createReader(firestore, transaction),
          writeDocument({ operation, path, data }) {
            const encoded = encodeDocument(data, adminFieldValues);
            bufferedWrites.push(() =>
              operation === 'set'
                ? transaction.set(firestore.doc(path), encoded)
                : transaction.update(firestore.doc(path), encoded),
            );
          },
          deleteDocument(path) {
            bufferedWrites.push(() => transaction.delete(firestore.doc(path)));
          },
        });
        for (const applyWrite of bufferedWrites) applyWrite();
        return result;
      }),
  };
}
