import { screen } from '@testing-library/react-native';
import { respondWithError } from '../support/httpAdapter';
import { buildEntryRecord, renderAppWithPrompts } from '../support/journal';
import {
  getEntryInput,
  listPendingEdits,
  renderEditor,
  reopenAfterKill,
  typeText,
} from '../support/journalEditor';
import { buildRecord, TODAY } from '../support/records';
import {
  advanceTime,
  changeAppState,
  listPendingChanges,
  navigateTo,
  pressButton,
} from '../support/renderApp';

const OVERLONG_TEXT = 'a'.repeat(20_005);
const CONFLICT_DELETION = { type: 'journalConflict', deleted: true, data: { id: 'conflict-1' } };
const CONFLICT_RECORDS = [
  buildEntryRecord(TODAY, 'Ran\nRead'),
  buildRecord('journalConflict', {
    id: 'conflict-1',
    date: TODAY,
    body: 'Ran\nCalled Dad',
    draftId: 'other-draft',
  }),
];

function failStorageWrites({ storage }) {
  return jest.spyOn(storage, 'multiSet').mockRejectedValue(new Error('Disk full'));
}

async function typeAndAutosave(text) {
  typeText(text);
  await advanceTime(3000);
}

describe('over-long text', () => {
  test('is explained', async () => {
    await renderEditor();

    typeText(OVERLONG_TEXT);

    expect(screen.getByText(/^Too long by 5 characters/)).toBeOnTheScreen();
  });

  test('is not queued', async () => {
    const services = await renderEditor();

    await typeAndAutosave(OVERLONG_TEXT);

    expect(listPendingEdits(services)).toEqual([]);
  });

  test('survives a kill', async () => {
    const services = await renderEditor();
    await typeAndAutosave(OVERLONG_TEXT);

    await reopenAfterKill(services);

    expect(getEntryInput()).toHaveDisplayValue(OVERLONG_TEXT);
  });

  test('is replaced by its shortened version', async () => {
    const services = await renderEditor();
    await typeAndAutosave(OVERLONG_TEXT);
    await typeAndAutosave('Shorter');

    await reopenAfterKill(services);

    expect(getEntryInput()).toHaveDisplayValue('Shorter');
  });

  test('is refused when it is too large to store', async () => {
    await renderEditor({ records: [buildEntryRecord(TODAY, 'Ran')] });

    typeText('a'.repeat(200_001));

    expect(getEntryInput()).toHaveDisplayValue('Ran');
  });
});

describe('a failed storage write', () => {
  test('is shown', async () => {
    failStorageWrites(await renderEditor());

    await typeAndAutosave('Ran');

    expect(screen.getByText('Not saved')).toBeOnTheScreen();
  });

  test('can be retried', async () => {
    const services = await renderEditor();
    const failure = failStorageWrites(services);
    await typeAndAutosave('Ran');
    failure.mockRestore();

    await pressButton('Retry');

    expect(listPendingEdits(services)).toMatchObject([{ body: 'Ran' }]);
  });

  test('on leaving keeps the text for the next visit', async () => {
    failStorageWrites(await renderEditor());
    typeText('Ran');
    await pressButton('Done');

    await navigateTo('JournalEditor', { date: TODAY });

    expect(getEntryInput()).toHaveDisplayValue('Ran');
  });
});

describe('a conflict', () => {
  test('is reached from the Journal tab', async () => {
    await renderAppWithPrompts({ records: CONFLICT_RECORDS, screen: 'Journal' });

    await pressButton(/^Written on two phones/);

    expect(screen.getByText('Ran Called Dad')).toBeOnTheScreen();
  });

  test('is deleted after its text has been added to the entry', async () => {
    const services = await renderEditor({ records: CONFLICT_RECORDS });

    await pressButton('Add to entry');

    expect(listPendingChanges(services)).toMatchObject([
      { type: 'journalEntry', data: { body: 'Ran\nRead\n\nCalled Dad' } },
      CONFLICT_DELETION,
    ]);
  });

  test('stays when the entry cannot be stored', async () => {
    const services = await renderEditor({ records: CONFLICT_RECORDS });
    await advanceTime(3000);
    jest.spyOn(services.storage, 'multiSet').mockRejectedValueOnce(new Error('Disk full'));

    await pressButton('Add to entry');

    expect(listPendingChanges(services)).toEqual([]);
  });

  test('can be discarded without changing the entry', async () => {
    const services = await renderEditor({ records: CONFLICT_RECORDS });

    await pressButton('Discard');

    expect(listPendingChanges(services)).toEqual([CONFLICT_DELETION]);
  });
});

describe('text from another phone', () => {
  async function renderAndReceiveText({ typedText }) {
    const syncRoute = jest.fn().mockRejectedValue(new Error('Offline'));
    const services = await renderEditor({
      records: [buildEntryRecord(TODAY, 'Ran')],
      routes: { 'POST /sync': syncRoute },
    });
    if (typedText) typeText(typedText);

    const record = { ...buildEntryRecord(TODAY, 'Read'), updatedAt: '2027-03-10T08:59:00.000Z' };
    syncRoute.mockResolvedValueOnce({ cursor: 2, hasMore: false, results: [], records: [record] });
    await changeAppState('active');
    return services;
  }

  test('does not replace what is being typed', async () => {
    await renderAndReceiveText({ typedText: 'Ran far' });

    expect(getEntryInput()).toHaveDisplayValue('Ran far');
  });

  test('does not change the base of the edit', async () => {
    const services = await renderAndReceiveText({ typedText: 'Ran far' });

    await advanceTime(3000);

    expect(listPendingEdits(services)).toMatchObject([
      { baseUpdatedAt: '2027-03-01T08:00:00.000Z' },
    ]);
  });

  test('is shown on request', async () => {
    await renderAndReceiveText({ typedText: null });

    await pressButton('Show the newer version');

    expect(getEntryInput()).toHaveDisplayValue('Read');
  });
});

test('text that the server rejected is offered on the next visit', async () => {
  const rejectMutations = ({ body }) => ({
    cursor: 1,
    hasMore: false,
    records: [],
    results: body.mutations.map(({ id }) => ({ id, status: 'rejected', code: 'CLOCK_AHEAD' })),
  });
  const services = await renderEditor({ routes: { 'POST /sync': rejectMutations } });
  await typeAndAutosave('Ran');
  await reopenAfterKill(services);

  await pressButton('Add to entry');

  expect(getEntryInput()).toHaveDisplayValue('Ran');
});

test('text typed just before the session expires stays queued', async () => {
  const syncRoute = jest.fn().mockRejectedValue(new Error('Offline'));
  const services = await renderEditor({ routes: { 'POST /sync': syncRoute } });
  typeText('Ran');

  syncRoute.mockImplementation(respondWithError(401, 'SESSION_INVALID'));
  await changeAppState('active');

  expect(listPendingEdits(services)).toMatchObject([{ body: 'Ran' }]);
});
