import { AppError } from '@xincheng/domain';
import { HttpsError, onCall } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import * as v from 'valibot';

const STATUS_BY_ERROR_CODE = {
  unauthenticated: 'unauthenticated',
  forbidden: 'permission-denied',
  not_found: 'not-found',
  invalid_input: 'invalid-argument',
  internal: 'internal',
};

/** Returns `input` as `schema` parses it, or throws `invalid_input` naming the first bad field. */
export function parseInput(schema, input) {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (result.success) return result.output;
  const [issue] = result.issues;
  const parameter = v.getDotPath(issue) ?? 'input';
  throw new AppError('invalid_input', `${parameter} is invalid: ${issue.message}`, { parameter });
}

/** Logs an error's type and stack frames. Its message may quote user data, so it is omitted. */
export function logError(event, error) {
  const frames = String(error.stack)
    .split('\n')
    .filter((line) => /^\s+at .*:\d+:\d+\)?$/.test(line));
  logger.error(event, { errorName: error.name, errorCode: error.code, frames });
}

function toHttpsError(error) {
  if (!(error instanceof AppError)) {
    logError('Callable failed', error);
    return new HttpsError('internal', 'Unexpected server error', { code: 'internal' });
  }
  const status = STATUS_BY_ERROR_CODE[error.code] ?? 'failed-precondition';
  return new HttpsError(status, error.message, { ...error.details, code: error.code });
}

/**
 * Declares a callable function. `handler({ userId, input })` runs for a signed-in caller (any
 * caller when `isPublic`) with input that `schema` accepts. An AppError reaches the app with its
 * code; any other error is logged and becomes `internal`. `options` go to `onCall`.
 */
export function defineCallable({ schema = v.object({}), handler, isPublic = false, ...options }) {
  return onCall(options, async (request) => {
    try {
      if (!request.auth && !isPublic) {
        throw new AppError('unauthenticated', 'The request has no signed-in user');
      }
      const input = parseInput(schema, request.data ?? {});
      return (await handler({ userId: request.auth?.uid, input })) ?? null;
    } catch (error) {
      throw toHttpsError(error);
    }
  });
}
