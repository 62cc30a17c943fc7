import { expect, test } from 'vitest';

import { createSearchMatcher } from '../search/searchTerms';
import { buildCustomerSearchKey } from './filters';

const isFound = (query, fields) => createSearchMatcher(query)(buildCustomerSearchKey(fields));

test.each([
  ['9123 4567', { phone: '+85291234567' }],
  ['+852 9123-4567', { phone: '+85291234567' }],
  ['00852 9123 4567', { phone: '+85291234567' }],
  ['4567', { otherPhone: '+85291234567' }],
  ['９１２３', { phone: '+85291234567' }],
  ['大文', { name: '陳大文' }],
  ['陈丽华', { name: '陳麗華' }],
  ['陳麗華', { name: '陈丽华' }],
  ['man chan', { otherName: 'Chan Tai Man' }],
  ['JOSE', { name: 'José' }],
  ['ａｃｍｅ chan', { name: 'Chan', company: 'Acme' }],
  ['chan@acme', { email: 'chan@acme.example' }],
])('%j finds %j', (query, fields) => {
  expect(isFound(query, fields)).toBe(true);
});

test.each([
  ['chan wong', { name: 'Chan Tai Man' }],
  ['.*', { name: 'Chan' }],
  ['manacme', { name: 'Man', company: 'Acme' }],
])('%j does not find %j', (query, fields) => {
  expect(isFound(query, fields)).toBe(false);
});
