import { createAppleAuth } from './appleAuth.js';
import { createMailer } from './mailer.js';

/** Builds the clients of outside services. An optional service without settings is null. */
export function createIntegrations(config) {
  return {
    mailer: createMailer(config),
    appleAuth: createAppleAuth(config),
  };
}
