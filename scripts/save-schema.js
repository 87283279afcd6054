import { writeFileSync } from 'node:fs';
import { presentSchema, SCHEMA_FILE } from '../test/support/schema.js';

writeFileSync(SCHEMA_FILE, await presentSchema());
