import type { DocumentData } from '@sampan/domain/records/documentCodec';
import { matchesFilters, type QueryFilter, type QuerySpec } from '@sampan/domain/records/query';

const MAX_IN_VALUE_COUNT = 30;
const RANGE_OPERATORS = ['<', '<=', '>', '>='];
/** Firestore orders values by type first. "object" is null. */
const TYPE_ORDER = ['object', 'boolean', 'number', 'string'];

type FieldIndex = Map<unknown, Set<string>>;

function compareValues<Value>(first: Value, second: Value): number {
  if (first === second) return 0;
  const typeOrder = TYPE_ORDER.indexOf(typeof first) - TYPE_ORDER.indexOf(typeof second);
  return typeOrder || (first < second ? -1 : 1);
}

/** Firestore appends the range-filtered fields and the document id, in the last direction. */
function getEffectiveOrder({ filters = [], orderBy = [] }: QuerySpec) {
  const directions = new Map(orderBy);
  const lastDirection = orderBy.at(-1)?.[1] ?? 'asc';
  const rangeFields = filters
    .filter(([, operator]) => RANGE_OPERATORS.includes(operator))
    .map(([field]) => field);
  for (const field of [...rangeFields.sort(), 'id']) {
    if (!directions.has(field)) directions.set(field, lastDirection);
  }
  return [...directions];
}

function addToIndex(index: FieldIndex, field: string, id: string, document: DocumentData) {
  for (const value of [document[field]].flat()) {
    index.set(value, (index.get(value) ?? new Set()).add(id));
  }
}

/** The documents of one collection. A field is indexed when a query first filters it by equality. */
export class MemoryCollection {
  readonly documents = new Map<string, DocumentData>();
  private readonly indexes = new Map<string, FieldIndex>();

  /** Deletes the document when `document` is undefined. */
  putDocument(id: string, document: DocumentData | undefined): void {
    const previous = this.documents.get(id);
    for (const [field, index] of this.indexes) {
      for (const value of [previous?.[field]].flat()) index.get(value)?.delete(id);
      if (document) addToIndex(index, field, id, document);
    }
    if (document) this.documents.set(id, document);
    else this.documents.delete(id);
  }

  runQuery(query: QuerySpec): DocumentData[] {
    const { filters = [], startAfter, limit } = query;
    for (const [field, operator, values] of filters) {
      if (operator === 'in' && (values.length === 0 || values.length > MAX_IN_VALUE_COUNT)) {
        throw new Error(`The "in" filter on ${field} needs 1 to ${MAX_IN_VALUE_COUNT} values`);
      }
    }

    const order = getEffectiveOrder(query);
    const compareKeys = (first: unknown[], second: unknown[]) => {
      for (let index = 0; index < second.length; index += 1) {
        const result = compareValues(first[index], second[index]);
        if (result !== 0) return order[index]?.[1] === 'asc' ? result : -result;
      }
      return 0;
    };

    return this.listCandidates(filters)
      .filter((document) => matchesFilters(document, filters))
      .map((document) => ({ document, key: order.map(([field]) => document[field]) }))
      .filter(({ key }) => !key.includes(undefined))
      .filter(({ key }) => !startAfter || compareKeys(key, startAfter) > 0)
      .sort((first, second) => compareKeys(first.key, second.key))
      .slice(0, limit)
      .map(({ document }) => document);
  }

  private listCandidates(filters: readonly QueryFilter[]): DocumentData[] {
    const [smallestIdSet] = filters
      .filter(([, operator]) => !RANGE_OPERATORS.includes(operator))
      .map(([field, , operand]) => this.findIds(field, operand))
      .sort((first, second) => first.size - second.size);
    if (!smallestIdSet) return [...this.documents.values()];
    return [...smallestIdSet].flatMap<DocumentData>((id) => this.documents.get(id) ?? []);
  }

  private findIds(field: string, operand: unknown): Set<string> {
    const index = this.getIndex(field);
    if (!Array.isArray(operand)) return index.get(operand) ?? new Set();
    return new Set(operand.flatMap((value) => [...(index.get(value) ?? [])]));
  }

  private getIndex(field: string): FieldIndex {
    let index = this.indexes.get(field);
    if (!index) {
      index = new Map();
      for (const [id, document] of this.documents) addToIndex(index, field, id, document);
      this.indexes.set(field, index);
    }
    return index;
  }
}
