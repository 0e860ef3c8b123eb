import fc from 'fast-check';

import { sanitiseError } from './sanitiseError';

const ANDROID_FRAME =
  '    at saveWalk (address at index.android.bundle:1:2345)';
const IOS_FRAME =
  '    at anonymous (address at /private/var/containers/Bundle/Application/0A1B/Wend.app/main.jsbundle:1:99)';

function createHermesError(message: string) {
  const error = new TypeError(message);
  error.stack = [`TypeError: ${message}`, ANDROID_FRAME, IOS_FRAME].join('\n');
  return error;
}

it('keeps the type and the stack frames', () => {
  expect(sanitiseError(createHermesError('Bench by pond')).stack).toBe(
    ['Error: TypeError', ANDROID_FRAME, IOS_FRAME].join('\n'),
  );
});

it('gives the same report whatever the message', () => {
  const expectedStack = sanitiseError(createHermesError('')).stack;

  fc.assert(
    fc.property(fc.array(fc.lorem()), (lines) => {
      const message = `Cannot save: ${lines.join('\n')}`;
      expect(sanitiseError(createHermesError(message)).stack).toBe(
        expectedStack,
      );
    }),
    { seed: 1 },
  );
});

it('drops a line of the message that looks like a frame', () => {
  const error = createHermesError('Note:\n    at Anna (home.js:12:30)');

  expect(sanitiseError(error).stack).not.toContain('Anna');
});

it('keeps the code and the HTTP status of a failed request', () => {
  const error = { name: 'AxiosError', code: 'ERR_BAD_RESPONSE', status: 503 };

  expect(sanitiseError(error).message).toBe('AxiosError ERR_BAD_RESPONSE 503');
});

it('drops a name, code and status that hold other data', () => {
  const value = { name: 'Evening loop', code: '493817', status: 60.1699 };

  expect(sanitiseError(value).message).toBe('Error');
});

it.each([undefined, null, 'walker@example.com', 60.1699])(
  'reports the thrown value %p as a bare error',
  (value) => {
    expect(sanitiseError(value).stack).toBe('Error: Error');
  },
);
