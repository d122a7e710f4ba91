import { writeFile } from 'node:fs/promises';
import { renderOpenApiDocument } from '../src/api/openApiDocument.js';

await writeFile(new URL('../openapi.json', import.meta.url), renderOpenApiDocument());
