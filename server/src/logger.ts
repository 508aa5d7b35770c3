import { pino, type Logger } from 'pino';

/** Omits `detail` and `where` of PostgreSQL errors, which can quote a row and thus feedback text. */
function serializeError(error: NodeJS.ErrnoException): object {
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

export function createLogger(): Logger {
  return pino({ serializers: { err: serializeError } });
}
