import {
  normaliseLine,
  normaliseParagraphs,
  truncateCharacters,
} from './userText';

it.each([
  ['  Park \n\t loop ', 'Park loop'],
  ['Cafe\u0301', 'Café'],
  ['a\u0000b\uD800c\uDC00', 'abc'],
  ['\u200B \u200E', ''],
  ['👩‍👩‍👧 walk', '👩‍👩‍👧 walk'],
])('normalises the line %j to %j', (text, expected) => {
  expect(normaliseLine(text)).toBe(expected);
});

it('keeps the line breaks of paragraphs', () => {
  expect(normaliseParagraphs(' Bench\r\nby pond\n')).toBe('Bench\nby pond');
});

it('truncates between code points', () => {
  expect(truncateCharacters('🦆🦆🦆', 2)).toBe('🦆🦆');
});
