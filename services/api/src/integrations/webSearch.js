import { normalizeLine, sanitizeText } from '@daystone/domain/text';
import { withTimeout } from 'es-toolkit';

const REQUEST_TIMEOUT_MS = 6000;
const MAX_RESULT_COUNT = 4;
const MAX_QUERY_LENGTH = 200;
const MAX_TITLE_LENGTH = 120;
const MAX_EXCERPT_LENGTH = 500;
const MAX_URL_LENGTH = 2000;

// SearXNG reads a word that starts with one of these as an operator; `!!` redirects off-site.
const OPERATOR_PREFIX = /(^|\s)[!:<]+/g;

function truncateLine(text, maxLength) {
  return sanitizeText(normalizeLine(text).slice(0, maxLength));
}

function isWebPage({ url }) {
  return /^https?:\/\//.test(url) && url.length <= MAX_URL_LENGTH && URL.canParse(url);
}

function parseResult({ url, title, content }) {
  const { href, hostname } = new URL(url);
  return {
    title: truncateLine(title ?? '', MAX_TITLE_LENGTH) || hostname,
    url: href,
    excerpt: truncateLine(content ?? '', MAX_EXCERPT_LENGTH),
  };
}

/** Returns the SearXNG client, or null when `config` names no instance. */
export function createWebSearch(config, timeoutMs = REQUEST_TIMEOUT_MS) {
  if (!config.SEARCH_BASE_URL) return null;

  const searchUrl = `${config.SEARCH_BASE_URL.replace(/\/+$/, '')}/search`;

  async function requestResults(query, signal) {
    const parameters = new URLSearchParams({
      q: truncateLine(query.replace(OPERATOR_PREFIX, '$1'), MAX_QUERY_LENGTH),
      format: 'json',
      safesearch: '1',
    });
    const response = await fetch(`${searchUrl}?${parameters}`, { redirect: 'error', signal });
    if (!response.ok) throw new Error(`SearXNG returned status ${response.status}`);

    const { results } = await response.json();
    return results.filter(isWebPage).slice(0, MAX_RESULT_COUNT).map(parseResult);
  }

  return {
    /** Resolves to the best `{ title, url, excerpt }` results. */
    fetchResults: (query, signal) => withTimeout(() => requestResults(query, signal), timeoutMs),
  };
}
