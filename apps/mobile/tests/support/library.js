export function buildLibraryItem(overrides) {
  return {
    id: 'item-1',
    sequence: 1,
    title: 'Meditations',
    authors: ['Marcus Aurelius'],
    kind: 'book',
    topic: 'discipline',
    description: 'An emperor’s notes to himself.',
    premium: false,
    isLocked: false,
    isbn: null,
    coverUrl: null,
    externalUrl: 'https://www.example.com/meditations',
    ...overrides,
  };
}
