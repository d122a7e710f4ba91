import { Router, type Request } from 'express';
import { parseInput } from '../api/parseInput.js';
import { tokenHeadersSchema, type SharePreview } from '../api/schemas.js';
import type { Dependencies } from '../dependencies.js';
import type { MemoryBudget } from '../rateLimits/MemoryBudget.js';
import { normalizeShareCode } from '../shares/shareCode.js';
import { ShareService, type ShareCredentials } from '../shares/ShareService.js';
import { sendSnapshot } from './sendSnapshot.js';

function parseCredentials(request: Request<{ code: string }>): ShareCredentials {
  return {
    code: normalizeShareCode(request.params.code),
    token: parseInput(tokenHeadersSchema, request.headers, ['headers'])['share-token'],
  };
}

/** The routes that take a code. */
export function createShareRouter(dependencies: Dependencies, memoryBudget: MemoryBudget): Router {
  const shares = new ShareService(dependencies);
  const router = Router();

  router.get('/shares/:code/preview', async (request, response) => {
    const { counts, expiresAt } = await shares.lookUpOpenShare(
      parseCredentials(request),
      request.ip,
    );
    response.json({ ...counts, expiresAt: expiresAt.toISOString() } satisfies SharePreview);
  });

  // Without this route, Express would answer HEAD with the GET handler and consume the share.
  router.head('/shares/:code', async (request, response) => {
    await shares.lookUpOpenShare(parseCredentials(request), request.ip);
    response.type('json').end();
  });

  router.get('/shares/:code', async (request, response) => {
    const credentials = parseCredentials(request);
    const share = await shares.lookUpOpenShare(credentials, request.ip);
    await memoryBudget.runTransfer(request.ip, async (reserveBytes) => {
      reserveBytes(share.byteCount);
      await sendSnapshot(request, response, await shares.claimShare(credentials));
    });
  });

  router.delete('/shares/:code', async (request, response) => {
    await shares.closeShare(parseCredentials(request), request.ip);
    response.status(204).end();
  });

  return router;
}
