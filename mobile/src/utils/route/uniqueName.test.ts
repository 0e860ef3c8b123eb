import { MAX_FAVOURITE_NAME_LENGTH } from 'constants/limits';
import { createUniqueName } from './uniqueName';

it('keeps a name that is free', () => {
  expect(createUniqueName('Park loop', ['Lake loop'])).toBe('Park loop');
});

it('adds the first free number', () => {
  expect(createUniqueName('Park loop', ['Park loop', 'Park loop (2)'])).toBe(
    'Park loop (3)',
  );
});

it('stays within the length limit', () => {
  const name = 'a'.repeat(MAX_FAVOURITE_NAME_LENGTH);

  expect(createUniqueName(name, [name])).toBe(`${name.slice(0, -4)} (2)`);
});
