import { describe, expect, test } from 'vitest';

import { formatDuration, formatFileSize } from './format';
import { filterItems, getDocumentFileName } from './items';
import { videoFieldsSchema } from './schema';
import { isMediaLink } from './videoLinks';

describe('video links', () => {
  const parseUrl = (url) => videoFieldsSchema.shape.url.safeParse(url);

  test.each([
    'javascript:alert(1)',
    'file:///etc/passwd',
    'data:video/mp4;base64,AAAA',
    'sampan://customers',
    'example.com/a.mp4',
    'https://',
    'https:example.com',
    'https://example.com/a b.mp4',
  ])('%j is not a web link', (url) => {
    expect(parseUrl(url).error.issues[0].message).toBe('invalidUrl');
  });

  test('only the scheme of a link is lowercased', () => {
    expect(parseUrl(' Https://youtu.be/AbC?t=1 ').data).toBe('https://youtu.be/AbC?t=1');
  });

  test.each([
    ['https://cdn.example.com/培訓.MP4?signature=1', true],
    ['https://cdn.example.com/live/index.m3u8', true],
    ['https://www.youtube.com/watch?v=abc', false],
    ['https://example.com/watch?file=a.mp4', false],
  ])('isMediaLink(%j) is %j', (url, expected) => {
    expect(isMediaLink(url)).toBe(expected);
  });
});

describe('filterItems', () => {
  const items = [
    {
      id: 'fees',
      name: '收費表',
      fileExtension: '.xlsx',
      description: '',
      categoryId: 'a',
      updatedAt: 1,
    },
    {
      id: 'terms',
      name: 'Terms',
      fileExtension: '.pdf',
      description: 'Standard contract',
      categoryId: 'b',
      updatedAt: 2,
    },
  ];

  test.each([
    ['lists the newest first', null, '', ['terms', 'fees']],
    ['limits to a category', 'a', '', ['fees']],
    ['matches Simplified Chinese', null, '收费', ['fees']],
    ['matches the description and the file type', null, 'PDF contract', ['terms']],
    ['combines category and query', 'a', 'terms', []],
  ])('%s', (_title, categoryId, query, expectedIds) => {
    expect(filterItems(items, categoryId, query).map(({ id }) => id)).toEqual(expectedIds);
  });
});

test.each([
  ['Terms', '.pdf', 'Terms.pdf'],
  ['Terms.PDF', '.pdf', 'Terms.PDF'],
  ['Terms v1.2', '.docx', 'Terms v1.2.docx'],
  ['Terms', '', 'Terms'],
])('the document %j with the extension %j downloads as %j', (name, fileExtension, expected) => {
  expect(getDocumentFileName({ name, fileExtension })).toBe(expected);
});

test.each([
  [1, '1 KB'],
  [999 * 1024, '999 KB'],
  [1024 * 1024 - 1, '1.0 MB'],
  [25 * 1024 * 1024, '25.0 MB'],
])('formatFileSize(%i) is %j', (sizeBytes, expected) => {
  expect(formatFileSize(sizeBytes)).toBe(expected);
});

test.each([
  [9, '0:09'],
  [3599, '59:59'],
  [3661, '1:01:01'],
])('formatDuration(%i) is %j', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});
