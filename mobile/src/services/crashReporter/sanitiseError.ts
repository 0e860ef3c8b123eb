const ERROR_NAME_PATTERN = /^[A-Za-z]*(Error|Exception)$/;
const ERROR_CODE_PATTERN = /^E[A-Z]*(_[A-Z]+)*$/;
/** "    at name (address at /path/main.jsbundle:1:2345)", as Hermes writes a frame. */
const STACK_FRAME_PATTERN =
  /^ +at [\w$.<>?]+ \((address at )?[^\s@]+(bundle|\.[jt]sx?):\d+:\d+\)$/;

function readMatch(value: unknown, pattern: RegExp): string | undefined {
  return typeof value === 'string' && pattern.test(value) ? value : undefined;
}

function readStackFrames(stack: unknown, message: unknown): string[] {
  if (typeof stack !== 'string') return [];
  // The stack opens with the message, whose lines can look like frames.
  const frameText =
    typeof message === 'string' ? stack.replace(message, '') : stack;
  return frameText.split('\n').filter((line) => STACK_FRAME_PATTERN.test(line));
}

/**
 * Returns a new error with only the type, code, HTTP status and stack frames of
 * `thrownValue`. The message is dropped whole: it can quote a note or a position,
 * and no pattern tells free text from the rest.
 */
export function sanitiseError(thrownValue: unknown): Error {
  const { name, code, status, stack, message }: Record<string, unknown> =
    Object(thrownValue);
  const summary = [
    readMatch(name, ERROR_NAME_PATTERN) ?? 'Error',
    readMatch(code, ERROR_CODE_PATTERN),
    Number.isInteger(status) && status,
  ]
    .filter(Boolean)
    .join(' ');

  const error = new Error(summary);
  error.stack = [`Error: ${summary}`, ...readStackFrames(stack, message)].join(
    '\n',
  );
  return error;
}
