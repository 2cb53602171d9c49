import { createAppleAuth } from './appleAuth.js';
import { createAppStore } from './appStore.js';
import { createGooglePlay } from './googlePlay.js';
import { createLanguageModel } from './languageModel.js';
import { createMailer } from './mailer.js';
import { createWebSearch } from './webSearch.js';

/** Builds the clients of outside services. An optional service without settings is null. */
export function createIntegrations(config) {
  return {
    mailer: createMailer(config),
    appleAuth: createAppleAuth(config),
    appStore: createAppStore(config),
    googlePlay: createGooglePlay(config),
    languageModel: createLanguageModel(config),
    webSearch: createWebSearch(config),
  };
}
