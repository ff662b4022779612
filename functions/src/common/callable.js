import { HttpsError, onCall } from 'firebase-functions/v2/https';
import { z } from 'zod';

/** `reason` is a stable identifier, listed in docs/data.md, that the app maps to its own text. */
export function createRefusal(code, reason, message) {
  return new HttpsError(code, message, { reason });
}

function parseInput(schema, data) {
  const result = schema.safeParse(data ?? {});
  if (!result.success)
    throw createRefusal('invalid-argument', 'invalid-input', z.prettifyError(result.error));
  return result.data;
}

/** Defines a callable that needs no sign-in. `handler` receives the parsed input. */
export function definePublicCallable(schema, handler, options = {}) {
  return onCall(options, (request) => handler(parseInput(schema, request.data)));
}

/** Defines a callable for signed-in users. `handler` receives the parsed input and `userId`. */
export function defineCallable(schema, handler, options = {}) {
  return onCall(options, (request) => {
    if (!request.auth)
      throw createRefusal('unauthenticated', 'signed-out', 'request.auth is missing');
    return handler({ ...parseInput(schema, request.data), userId: request.auth.uid });
  });
}
