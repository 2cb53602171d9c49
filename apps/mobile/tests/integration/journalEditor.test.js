import { screen, userEvent } from '@testing-library/react-native';
import { buildEntryRecord, buildTwoChapterRecords, renderAppWithPrompts } from '../support/journal';
import {
  getEntryInput,
  listPendingEdits,
  renderEditor,
  reopenAfterKill,
  typeText,
} from '../support/journalEditor';
import { TODAY } from '../support/records';
import {
  advanceTime,
  changeAppState,
  launchApp,
  listPendingChanges,
  navigateTo,
  pressButton,
} from '../support/renderApp';

const TODAY_ENTRY = buildEntryRecord(TODAY, 'Ran');

function selectMode(name) {
  return userEvent.press(screen.getByRole('tab', { name }));
}

/** Relaunches on storage whose reads of February's entries never complete. */
async function relaunchWithoutHistory(services) {
  const { storage } = services;
  const multiGet = (keys) =>
    keys.some((key) => key.includes('journalEntry/2027-02-01'))
      ? new Promise(() => {})
      : storage.multiGet(keys);
  screen.unmount();
  await launchApp({ ...services, storage: { ...storage, multiGet } });
}

describe('autosave', () => {
  test('saves every three seconds while typing goes on', async () => {
    const services = await renderEditor();

    typeText('Ran');
    await advanceTime(2000);
    typeText('Ran far');
    await advanceTime(1000);

    expect(listPendingEdits(services)).toMatchObject([
      { date: TODAY, mode: 'prompt', body: 'Ran far' },
    ]);
  });

  test('does not show unsaved text as saved', async () => {
    await renderEditor({ records: [TODAY_ENTRY] });

    typeText('Ran far');

    expect(screen.getByText('Saving…')).toBeOnTheScreen();
  });

  test('shows saved text as saved', async () => {
    await renderEditor();

    typeText('Ran');
    await advanceTime(3000);

    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });

  test('saves on leaving', async () => {
    const services = await renderEditor();
    typeText('Ran');

    await pressButton('Done');

    expect(listPendingEdits(services)).toMatchObject([{ body: 'Ran' }]);
  });

  test('keeps text when the app is backgrounded at once and killed', async () => {
    const services = await renderEditor();
    typeText('Ran');
    await changeAppState('background');

    await reopenAfterKill(services);

    expect(getEntryInput()).toHaveDisplayValue('Ran');
  });

  test('keeps typing across midnight under the date that was opened', async () => {
    const services = await renderEditor({ date: '2027-03-09', now: '2027-03-09T23:58:00' });
    typeText('Before');
    await advanceTime(5 * 60_000);

    typeText('Before and after');
    await advanceTime(3000);

    expect(listPendingEdits(services).at(-1)).toMatchObject({
      date: '2027-03-09',
      body: 'Before and after',
    });
  });

  test('writes nothing when an entry is left without typing', async () => {
    const services = await renderEditor({ records: [TODAY_ENTRY] });
    await advanceTime(3000);

    await pressButton('Done');

    expect(listPendingEdits(services)).toEqual([]);
  });

  test('writes nothing when an entry is left before it has loaded', async () => {
    const records = [...buildTwoChapterRecords(), buildEntryRecord('2027-02-02', 'Ran')];
    const services = await renderAppWithPrompts({ records });
    await relaunchWithoutHistory(services);
    await navigateTo('JournalEditor', { date: '2027-02-02' });
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();

    await pressButton('Done');

    expect(listPendingEdits(services)).toEqual([]);
  });

  test('saves under the first date when a reminder opens another', async () => {
    const services = await renderEditor({ date: '2027-03-08' });
    typeText('Monday');

    await navigateTo('JournalEditor', { date: TODAY });

    expect(listPendingEdits(services)).toMatchObject([{ date: '2027-03-08', body: 'Monday' }]);
  });
});

describe('mode', () => {
  test('switching to Free keeps the text', async () => {
    const services = await renderEditor();
    typeText('Ran');

    await selectMode('Free');
    await advanceTime(3000);

    expect(listPendingEdits(services)).toMatchObject([{ mode: 'free', body: 'Ran' }]);
  });

  test('Free hides the prompt', async () => {
    await renderEditor();

    await selectMode('Free');

    expect(screen.queryByText('Prompt 10?')).not.toBeOnTheScreen();
  });

  test('switching without text writes nothing', async () => {
    const services = await renderEditor();

    await selectMode('Free');
    await advanceTime(3000);

    expect(listPendingEdits(services)).toEqual([]);
  });
});

describe('counter', () => {
  test('counts words', async () => {
    await renderEditor();

    typeText('Ran by\nthe river');

    expect(screen.getByText('4 words')).toBeOnTheScreen();
  });

  test('counts characters near the limit, an emoji as one', async () => {
    await renderEditor();

    typeText('🏔'.repeat(18_000));

    expect(screen.getByText('18,000/20,000')).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  test('is an edit to an empty body', async () => {
    const services = await renderEditor({ records: [TODAY_ENTRY] });

    await pressButton('Delete entry');

    expect(listPendingChanges(services)).toMatchObject([{ deleted: false, data: { body: '' } }]);
  });

  test('keeps the text when it is not confirmed', async () => {
    const services = await renderEditor({ records: [TODAY_ENTRY] });
    services.dialogs.confirm.mockResolvedValue(false);

    await pressButton('Delete entry');

    expect(getEntryInput()).toHaveDisplayValue('Ran');
  });
});

describe('looking back', () => {
  function renderWithEarlierEntry(mode) {
    const earlierEntry = buildEntryRecord('2027-02-10', 'Back then', mode);
    return renderEditor({ records: [...buildTwoChapterRecords(), earlierEntry] });
  }

  test('shows the answer to the same prompt in an earlier chapter', async () => {
    await renderWithEarlierEntry('prompt');
    typeText('Now');

    await pressButton('Looking back, 1 earlier answer to this prompt');

    expect(screen.getByText('Back then')).toBeOnTheScreen();
  });

  test('is not offered before the prompt is answered', async () => {
    await renderWithEarlierEntry('prompt');

    expect(screen.queryByText('Looking back')).not.toBeOnTheScreen();
  });

  test('does not treat free writing as an answer', async () => {
    await renderWithEarlierEntry('free');

    typeText('Now');

    expect(screen.queryByText('Looking back')).not.toBeOnTheScreen();
  });
});
