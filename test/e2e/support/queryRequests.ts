const OPERATORS = { EQUAL: '==', IS_NULL: '==', IN: 'in', ARRAY_CONTAINS: 'array-contains' };

function listFilters(where) {
  if (!where) return [];
  if (where.compositeFilter) return where.compositeFilter.filters.flatMap(listFilters);
  const { field, op } = where.fieldFilter ?? where.unaryFilter;
  return [[field.fieldPath, OPERATORS[op] ?? '>']];
}

/** The shape of the Firestore REST query in `request`, as a list of at most one `QuerySpec`. */
export function parseQueryRequest(request) {
  if (request.method() !== 'POST' || !/:run(Aggregation)?Query/.test(request.url())) return [];
  const body = JSON.parse(request.postData());
  const { from, where, orderBy = [] } = (body.structuredAggregationQuery ?? body).structuredQuery;
  return [
    {
      collection: from[0].collectionId,
      filters: listFilters(where),
      orderBy: orderBy.map(({ field, direction }) => [
        field.fieldPath.replace('__name__', 'id'),
        direction === 'DESCENDING' ? 'desc' : 'asc',
      ]),
    },
  ];
}
