import { writeFile } from 'node:fs/promises';
import { loadDevConfig } from '../dev/config.js';
import { buildApp } from '../src/app.js';

// Registering routes needs neither a database connection nor integrations.
const app = await buildApp({ config: loadDevConfig({}), db: null, integrations: {} });
await app.ready();
const document = `${JSON.stringify(app.swagger(), null, 2)}\n`;
await writeFile(new URL('../openapi.json', import.meta.url), document);
await app.close();
