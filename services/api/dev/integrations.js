import { join } from 'node:path';
import { importDirectory } from '../src/importDirectory.js';
import { createIntegrations } from '../src/integrations/index.js';

const standInModules = await importDirectory(join(import.meta.dirname, 'standIns'));

/**
 * Each file in standIns/ exports `createStandIns(environment)`, which returns stand-ins for the
 * integrations that `environment` does not configure.
 */
export function createDevIntegrations(config, environment) {
  const standIns = standInModules.map((module) => module.createStandIns(environment));
  return Object.assign(createIntegrations(config), ...standIns);
}
