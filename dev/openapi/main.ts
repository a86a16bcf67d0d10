import { writeFile } from 'node:fs/promises';
import { OPENAPI_FILE, openApiDocument } from './document';

await writeFile(OPENAPI_FILE, JSON.stringify(openApiDocument));
