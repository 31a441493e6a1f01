import pino, { type DestinationStream, type Level, type Logger } from 'pino';

/** Databases and providers quote their input in errors. Any run of digits could be a code or a phone number. */
const maskDigits = (text: string): string => text.replace(/\d{6,}/g, '[digits]');

/** Keeps only what is safe: other properties of an error can hold a row's values or a URL with a key. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { message: maskDigits(String(error)) };
  const { code } = error as NodeJS.ErrnoException;
  return {
    type: error.name,
    code,
    message: maskDigits(error.message),
    stack: error.stack && maskDigits(error.stack),
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}

/** While its disk is full, lines beyond this much are dropped, and the service goes on without them. */
const MOST_BYTES_HELD = 1024 * 1024;

const standardOutput = () => pino.destination({ sync: true, maxLength: MOST_BYTES_HELD }).on('error', () => {});

export function createLog(level: Level, destination: DestinationStream = standardOutput()): Logger {
  return pino({ level, serializers: { err: describeError } }, destination);
}
