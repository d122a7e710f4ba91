import { Router, type Request } from 'express';
import type { Dependencies } from '../dependencies.js';
import { RateLimiter } from '../rateLimits/RateLimiter.js';
import { normalizeShareCode } from '../shares/shareCode.js';
import { ShareService } from '../shares/ShareService.js';
import { sendSnapshot } from './sendSnapshot.js';
import { createSnapshotReader } from './snapshotReader.js';

export function createShareRouter(dependencies: Dependencies): Router {
  const { settings } = dependencies;
  const shares = new ShareService(dependencies);
  const readSnapshot = createSnapshotReader(settings.MAX_SNAPSHOT_BYTES);
  const uploadLimiter = new RateLimiter(dependencies, {
    name: 'upload',
    addressLimit: settings.UPLOAD_ADDRESS_LIMIT,
    overallLimit: settings.UPLOAD_OVERALL_LIMIT,
  });
  const failedLookupLimiter = new RateLimiter(dependencies, {
    name: 'failed-lookup',
    addressLimit: settings.FAILED_LOOKUP_ADDRESS_LIMIT,
    overallLimit: settings.FAILED_LOOKUP_OVERALL_LIMIT,
  });

  /** Applies the failed-lookup limits and returns the normalized code. */
  async function admitLookup(request: Request<{ code: string }>): Promise<string> {
    const code = normalizeShareCode(request.params.code);
    await failedLookupLimiter.admitRequest(request.ip, (transaction) =>
      shares.isCodeUnknown(transaction, code),
    );
    return code;
  }

  const router = Router();

  router.post('/shares', async (request, response) => {
    await uploadLimiter.admitRequest(request.ip);
    const upload = await readSnapshot(request);
    response.status(201).json(await shares.createShare(upload));
  });

  router.get('/shares/:code/preview', async (request, response) => {
    const code = await admitLookup(request);
    response.json(await shares.previewShare(code));
  });

  // Without this route, Express would answer HEAD with the GET handler and consume the share.
  router.head('/shares/:code', async (request, response) => {
    const code = await admitLookup(request);
    await shares.previewShare(code);
    response.type('json').end();
  });

  router.get('/shares/:code', async (request, response) => {
    const code = await admitLookup(request);
    await sendSnapshot(request, response, await shares.claimShare(code));
  });

  router.delete('/shares/:code', async (request, response) => {
    const code = await admitLookup(request);
    await shares.cancelShare(code);
    response.status(204).end();
  });

  return router;
}
