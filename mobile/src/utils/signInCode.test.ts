import { extractCode } from './signInCode';

it.each([
  ['typed digits', '12', '1', '12'],
  ['a deletion', '12345', '123456', '12345'],
  ['a pasted code with spaces', ' 123 456 ', '', '123456'],
  ['a pasted sentence', 'Within 10 minutes, enter 123456.', '', '123456'],
  ['full-width digits', '１２３４５６', '', '123456'],
  ['a code pasted after typed digits', '12654321', '12', '654321'],
  ['a code pasted after a wrong one', '111111654321', '111111', '654321'],
  ['a digit typed after a wrong code', '1111116', '111111', '6'],
])('reads %s', (_description, text, previousCode, expectedCode) => {
  expect(extractCode(text, previousCode)).toBe(expectedCode);
});
