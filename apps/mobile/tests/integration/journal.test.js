import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { palettes } from '../../src/styles/colors';
import { createHttpAdapter } from '../support/httpAdapter';
import { buildEntryRecord, buildTwoChapterRecords, renderAppWithPrompts } from '../support/journal';
import { buildChapterRecord, TODAY } from '../support/records';
import {
  advanceTime,
  getCurrentRoute,
  launchApp,
  navigateTo,
  pressButton,
} from '../support/renderApp';

function renderJournal(records) {
  return renderAppWithPrompts({ records, screen: 'Journal' });
}

function getButton(name) {
  return screen.getByRole('button', { name });
}

function listEntryLabels() {
  return screen
    .getAllByRole('button', { name: / · Day \d+: / })
    .map(({ props }) => props.accessibilityLabel);
}

describe('calendar', () => {
  test('today’s prompt is the empty state', async () => {
    await renderJournal([]);

    expect(screen.getByText('Prompt 10?')).toBeOnTheScreen();
  });

  test('names written, missed, current and future days', async () => {
    await renderJournal([buildEntryRecord('2027-03-08', 'Ran')]);

    expect(getButton('Monday 8 March, written')).toBeEnabled();
    expect(getButton('Tuesday 9 March, missed')).toBeEnabled();
    expect(getButton('Wednesday 10 March, today')).toBeEnabled();
    expect(getButton('Thursday 11 March, not available')).toBeDisabled();
  });

  test('blank text is not an entry', async () => {
    await renderJournal([buildEntryRecord('2027-03-09', ' \n')]);

    expect(getButton('Tuesday 9 March, missed')).toBeOnTheScreen();
  });

  test('yesterday opens with prompt 5 in a chapter that started five days ago', async () => {
    await renderJournal([buildChapterRecord({ startDate: '2027-03-05' })]);

    await pressButton('Tuesday 9 March, missed');

    expect(screen.getByRole('heading', { name: 'Prompt 5?' })).toBeOnTheScreen();
  });

  test('a missed day of a closed chapter opens under that chapter', async () => {
    await renderJournal(buildTwoChapterRecords());

    await pressButton('Previous month');
    await pressButton('Saturday 27 February, missed');

    expect(screen.getByText('Chapter 1 · Day 27')).toBeOnTheScreen();
  });

  test('jumps to a month of an earlier year', async () => {
    await renderJournal(buildTwoChapterRecords({ startDate: '2026-11-20' }));

    await pressButton('March 2027, choose a month');
    await userEvent.press(screen.getByRole('radio', { name: 'November 2026' }));

    expect(getButton('Thursday 19 November, not available')).toBeDisabled();
  });

  test('lists entries newest first', async () => {
    await renderJournal([
      buildEntryRecord('2027-03-08', 'Read'),
      buildEntryRecord('2027-03-02', 'Ran'),
      buildEntryRecord('2027-03-09', 'Slept'),
    ]);

    expect(listEntryLabels()).toEqual([
      'Yesterday · Day 9: Slept',
      'Mon 8 Mar · Day 8: Read',
      'Tue 2 Mar · Day 2: Ran',
    ]);
  });

  test('a prompt shows offline a month after it was downloaded', async () => {
    const services = await renderAppWithPrompts();
    screen.unmount();
    jest.setSystemTime(new Date('2027-04-10T09:00:00'));
    await launchApp({ ...services, httpAdapter: createHttpAdapter({}) });

    await navigateTo('Journal');

    expect(screen.getByText('Prompt 41?')).toBeOnTheScreen();
  });
});

describe('search', () => {
  async function searchFor(query) {
    const records = [
      ...buildTwoChapterRecords(),
      buildEntryRecord('2027-02-02', 'Met Zoë at the Café'),
      buildEntryRecord('2027-03-09', 'The cafe was shut'),
    ];
    await renderAppWithPrompts({ records, screen: 'JournalSearch', isOnline: false });
    fireEvent.changeText(screen.getByLabelText('Search your journal'), query);
    await advanceTime(100);
  }

  test('ignores case and accents, offline and across chapters', async () => {
    await searchFor(' CAFE ');

    expect(listEntryLabels()).toEqual([
      'Yesterday · Day 9: The cafe was shut',
      'Tue 2 Feb · Day 2: Met Zoë at the Café',
    ]);
  });

  test('needs every word, in any order', async () => {
    await searchFor('café zoe');

    expect(listEntryLabels()).toEqual(['Tue 2 Feb · Day 2: Met Zoë at the Café']);
  });

  test('highlights the match as it was written', async () => {
    await searchFor('zoe');

    expect(screen.getByText('Zoë')).toHaveStyle({ backgroundColor: palettes.light.accent });
  });

  test('says when nothing matches', async () => {
    await searchFor('submarine');

    expect(screen.getByRole('heading', { name: 'No entries match' })).toBeOnTheScreen();
  });
});

describe('Dashboard card', () => {
  test('opens today’s entry', async () => {
    await renderAppWithPrompts();

    await pressButton('Today’s journal entry: Not yet. Day 10’s prompt is waiting');

    expect(getCurrentRoute()).toMatchObject({ name: 'JournalEditor', params: { date: TODAY } });
  });

  test('counts the words of a written day', async () => {
    await renderAppWithPrompts({ records: [buildEntryRecord(TODAY, 'Ran far')] });

    expect(getButton('Today’s journal entry: Written. 2 words today')).toBeOnTheScreen();
  });
});

describe('evening reminder', () => {
  async function setReminderEnabled(isEnabled) {
    fireEvent(screen.getByLabelText('Evening reminder'), 'valueChange', isEnabled);
    await advanceTime(0);
  }

  async function renderEnabledReminder() {
    const services = await renderAppWithPrompts({ screen: 'Reminders' });
    await setReminderEnabled(true);
    return services;
  }

  function listScheduled({ notifications }) {
    return notifications.replaceScheduled.mock.calls.findLast(([group]) => group === 'journal')[1];
  }

  test('carries the day’s prompt and opens its entry', async () => {
    const services = await renderEnabledReminder();

    expect(listScheduled(services)[0]).toEqual({
      title: 'Your journal · Day 10',
      body: 'Prompt 10?',
      date: new Date('2027-03-10T21:00:00'),
      target: { screen: 'JournalEditor', params: { date: TODAY } },
    });
  });

  test('covers twelve evenings', async () => {
    expect(listScheduled(await renderEnabledReminder())).toHaveLength(12);
  });

  test('skips today once it is written', async () => {
    const services = await renderEnabledReminder();
    await navigateTo('JournalEditor', { date: TODAY });

    fireEvent.changeText(screen.getByLabelText('Journal entry'), 'Ran');
    await advanceTime(3000);

    expect(listScheduled(services)[0].date).toEqual(new Date('2027-03-11T21:00:00'));
  });

  test('starts tomorrow when the chosen time has passed', async () => {
    const services = await renderEnabledReminder();

    fireEvent(screen.getByLabelText('Time'), 'change', new Date('2027-03-10T08:30:00'));
    await advanceTime(0);

    expect(listScheduled(services)[0].date).toEqual(new Date('2027-03-11T08:30:00'));
  });

  test('switches back off when notifications are refused', async () => {
    const { notifications } = await renderAppWithPrompts({ screen: 'Reminders' });
    notifications.requestPermission.mockResolvedValue('denied');

    await setReminderEnabled(true);

    expect(screen.queryByText('Time')).not.toBeOnTheScreen();
  });

  test('is cancelled when switched off', async () => {
    const services = await renderEnabledReminder();

    await setReminderEnabled(false);

    expect(listScheduled(services)).toEqual([]);
  });
});
