import { HttpsError } from 'firebase-functions/https';

import type { RefusalReason } from '../../src/features/account';

/** A business refusal. The app translates details.reason; message is for logs. */
export class RefusalError extends HttpsError {
  constructor(reason: RefusalReason, message: string) {
    super('failed-precondition', message, { reason });
  }
}
