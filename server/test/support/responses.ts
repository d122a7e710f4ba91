import type { Response } from 'supertest';
import { errorResponseSchema } from '../../src/api/schemas.js';

/** Throws unless the body has the documented error format. */
export function parseErrorResponse(response: Response) {
  return { status: response.status, ...errorResponseSchema.parse(response.body).error };
}

/** Sends all requests at once, and returns the number of responses with each status. */
export async function sendConcurrentRequests(
  requestCount: number,
  sendRequest: (index: number) => PromiseLike<Response>,
): Promise<Record<number, number>> {
  const responses = await Promise.all(
    Array.from({ length: requestCount }, (_, index) => sendRequest(index)),
  );
  const statusCounts: Record<number, number> = {};
  for (const { status } of responses) statusCounts[status] = (statusCounts[status] ?? 0) + 1;
  return statusCounts;
}
