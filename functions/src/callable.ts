import { HttpsError, onCall } from 'firebase-functions/https';
import type { CallableFunction, CallableOptions } from 'firebase-functions/https';
import { z } from 'zod';

export const languageSchema = z.string().regex(/^[a-z]{2,3}(-[A-Za-z0-9]{2,8}){0,3}$/);

/** Epoch ms, in server time, after which the request commits no debit. */
export const expiresAtSchema = z.number().nonnegative();

/** Defines a callable that requires a signed-in user and a request that matches requestSchema. */
export function defineCallable<Request, Response>(
  requestSchema: z.ZodType<Request>,
  handleRequest: (uid: string, request: Request) => Promise<Response>,
  options: CallableOptions = {},
): CallableFunction<unknown, Promise<Response>> {
  return onCall({ region: 'us-central1', ...options }, async ({ auth, data }) => {
    if (!auth) {
      throw new HttpsError('unauthenticated', 'The request has no valid ID token.');
    }
    const result = requestSchema.safeParse(data);
    if (!result.success) {
      throw new HttpsError('invalid-argument', z.prettifyError(result.error));
    }
    return handleRequest(auth.uid, result.data);
  });
}
