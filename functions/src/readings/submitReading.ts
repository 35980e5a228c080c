import { z } from 'zod';

import { PHOTO_READING_KINDS } from '../../../src/features/readings';
import type { SubmitReadingRequest, SubmitReadingResponse } from '../../../src/features/readings';
import { defineCallable, expiresAtSchema, languageSchema } from '../callable';
import { runAccountTransaction } from '../ledger';
import { abortReading, beginReading, finishReading } from './readingTransactions';

const requestSchema = z.object({
  kind: z.enum(PHOTO_READING_KINDS),
  image: z.string(),
  language: languageSchema,
  requestId: z.guid(),
  expiresAt: expiresAtSchema,
});

async function handleRequest(
  uid: string,
  { image, ...request }: SubmitReadingRequest,
): Promise<SubmitReadingResponse> {
  // Imported on first use, so that the other callables start without sharp and LiteRT.
  const { decodePhoto, validatePhoto } = await import('./vision/decodePhoto');
  const { analyzePhoto } = await import('./analyzePhoto');
  const { composeReading } = await import('./composeReading');

  const jpeg = await validatePhoto(image);
  const finishedResponse = await runAccountTransaction(uid, account =>
    beginReading(account, request),
  );
  if (finishedResponse) {
    return finishedResponse;
  }
  try {
    const analysis = await analyzePhoto(request.kind, await decodePhoto(jpeg));
    const result = {
      reading: composeReading(analysis, request.language),
      overlay: analysis.isAccepted ? analysis.overlay : null,
    };
    return await runAccountTransaction(uid, account => finishReading(account, request, result));
  } catch (error) {
    await runAccountTransaction(uid, account => abortReading(account, request));
    throw error;
  }
}

export const submitReading = defineCallable(requestSchema, handleRequest, {
  memory: '1GiB',
  concurrency: 4,
  maxInstances: 20,
});
