import { capitalize } from 'es-toolkit';

export function formatAuthors({ authors }) {
  return authors.join(', ');
}

export function formatItemCaption({ kind, premium }) {
  return `${capitalize(kind)} · ${premium ? 'Premium' : 'Free'}`;
}
