// Each file in seeders/ exports a `name` and one or both of:
// - seedMember(trx, { user, profile, chapters, today }): one member's own records
// - seedShared(db, { users, config, integrations }): records that members share
// They run in file name order.

import { join } from 'node:path';
import { importDirectory } from '../../src/importDirectory.js';

export function loadSeeders() {
  return importDirectory(join(import.meta.dirname, 'seeders'));
}
