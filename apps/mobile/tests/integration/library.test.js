import { screen, userEvent } from '@testing-library/react-native';
import { buildLibraryItem } from '../support/library';
import { getLastRequest, mockListRoute } from '../support/listRoutes';
import {
  advanceTime,
  getCurrentRoute,
  launchApp,
  navigateTo,
  pressButton,
  renderApp,
} from '../support/renderApp';

const LOCKED = { premium: true, isLocked: true, description: null, externalUrl: null };

async function renderLibrary(overrides) {
  const item = buildLibraryItem(overrides);
  const listItems = mockListRoute([item]);
  const services = await renderApp({
    screen: 'Library',
    routes: { 'GET /library': listItems, 'GET /library/item-1': () => item },
  });
  await advanceTime(100);
  return { ...services, listItems };
}

async function openItem() {
  await pressButton(/^Meditations/);
  await advanceTime(100);
}

test('searches once when typing pauses', async () => {
  const { listItems } = await renderLibrary();

  await userEvent.type(screen.getByLabelText('Search titles and authors'), ' deep  work');
  await advanceTime(300);
  await advanceTime(100);

  expect(listItems.mock.calls.map(([{ params }]) => params.search)).toEqual(['', 'deep work']);
});

test('filters by topic', async () => {
  const { listItems } = await renderLibrary();

  await userEvent.press(screen.getByRole('radio', { name: 'Family' }));
  await advanceTime(100);

  expect(getLastRequest(listItems).params.topic).toBe('family');
});

test('an empty result offers to clear the filters', async () => {
  const { listItems } = await renderLibrary();
  listItems.mockReturnValue({ items: [], nextCursor: null });
  await userEvent.press(screen.getByRole('radio', { name: 'Family' }));
  await advanceTime(100);

  await pressButton('Show everything');

  expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
});

test('keeps only the first two pages of a list for the next launch', async () => {
  const listItems = jest.fn(({ params }) => {
    const pageNumber = params.cursor ?? 1;
    const item = buildLibraryItem({ id: `item-${pageNumber}`, title: `Volume ${pageNumber}` });
    return { items: [item], nextCursor: { 1: 2, 2: 3, 3: null }[pageNumber] };
  });
  const services = await renderApp({ screen: 'Library', routes: { 'GET /library': listItems } });
  await screen.findByRole('button', { name: /^Volume 3/ });
  await advanceTime(2000);
  screen.unmount();
  listItems.mockReturnValue(new Promise(() => {}));

  await launchApp(services);
  await navigateTo('Library');

  expect(await screen.findAllByRole('button', { name: /^Volume/ })).toHaveLength(2);
});

test('announces a locked item as locked', async () => {
  await renderLibrary(LOCKED);

  const name = 'Meditations, by Marcus Aurelius, Book · Premium, locked';
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('a locked item leads to the upgrade screen', async () => {
  await renderLibrary(LOCKED);
  await openItem();

  await pressButton('See Premium');
  await advanceTime(100);

  expect(getCurrentRoute().name).toBe('Upgrade');
});

test('opens the link in the in-app browser', async () => {
  const { links } = await renderLibrary();
  await openItem();

  await pressButton('Open example.com');

  expect(links.openWebPage).toHaveBeenCalledWith('https://www.example.com/meditations');
});

test('offers no link that is not https', async () => {
  await renderLibrary({ externalUrl: 'http://example.com' });

  await openItem();

  expect(screen.queryByRole('button', { name: 'Open example.com' })).toBeNull();
});
