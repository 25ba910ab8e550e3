import { writeFile } from 'node:fs/promises';
import { buildOpenApiDocument } from '../http/openApi.ts';
import { routes } from '../modules/routes.ts';

await writeFile('openapi.json', `${JSON.stringify(buildOpenApiDocument(routes), null, 2)}\n`);
