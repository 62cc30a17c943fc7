import { expect, test } from 'vitest';

import { buildCustomer } from '../../../dev/sample/recordBuilders';
import { findLikelyDuplicates } from './findLikelyDuplicates';

function listMatchKinds(...fieldSets) {
  const customers = fieldSets.map((fields, index) =>
    buildCustomer({
      id: `id${index}`,
      name: `Name ${index}`,
      ownerId: 'amy',
      createdAt: index,
      ...fields,
    }),
  );
  return findLikelyDuplicates(customers).map(({ matchKinds }) => [...matchKinds]);
}

test('a phone matches in either phone field', () => {
  expect(listMatchKinds({ phone: '+85291234567' }, { otherPhone: '+85291234567' })).toEqual([
    ['phone'],
  ]);
});

test('a name and company match across Chinese scripts', () => {
  expect(
    listMatchKinds(
      { name: '陳麗華', company: '海港貿易' },
      { name: '陈丽华', company: '海港贸易' },
    ),
  ).toEqual([['nameAndCompany']]);
});

test('a shared name alone is no match', () => {
  expect(listMatchKinds({ name: '陳大文' }, { name: '陳大文' })).toEqual([]);
});

test('a customer does not match itself', () => {
  expect(listMatchKinds({ phone: '+85291234567', otherPhone: '+85291234567' })).toEqual([]);
});

test('customers of the same age pair alike in either order', () => {
  const [first, second] = ['first', 'second'].map((id) =>
    buildCustomer({ id, name: id, ownerId: 'amy', phone: '+85291234567', createdAt: 1 }),
  );

  expect(findLikelyDuplicates([second, first])).toEqual(findLikelyDuplicates([first, second]));
});
