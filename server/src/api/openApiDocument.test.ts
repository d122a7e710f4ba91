import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { renderOpenApiDocument } from './openApiDocument.js';

test('openapi.json equals the output of `npm run generate:openapi`', async () => {
  const committedDocument = await readFile(new URL('../../openapi.json', import.meta.url), 'utf8');

  expect(committedDocument).toBe(renderOpenApiDocument());
});
