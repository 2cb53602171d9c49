import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { buildSectionRecord, getPendingSectionValue } from '../support/identity';
import {
  advanceTime,
  changeAppState,
  launchApp,
  listPendingChanges,
  navigateTo,
  pressButton,
  renderApp,
} from '../support/renderApp';

const AUTOSAVE_AND_SYNC_MS = 3000;
const OVERLONG_WHY = 'a'.repeat(2001);

function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

function openWhyEditor(routes) {
  return renderApp({ records: [buildSectionRecord('why', 'Old')], screen: 'WhyEditor', routes });
}

/** Gives each mutation `result`, and returns `records` with any request that has a mutation. */
function buildSyncRoutes(result, records = []) {
  return {
    'POST /sync': ({ body: { mutations } }) => ({
      cursor: 2,
      hasMore: false,
      results: mutations.map(({ id }) => ({ id, ...result })),
      records: mutations.length > 0 ? records : [],
    }),
  };
}

async function relaunchAt(services, screenName) {
  screen.unmount();
  await advanceTime(0);
  await launchApp(services);
  await navigateTo(screenName);
}

describe('the why', () => {
  test('is not written when the editor is opened and closed', async () => {
    const services = await openWhyEditor();

    await pressButton('Done');

    expect(listPendingChanges(services)).toEqual([]);
  });

  test('is saved as it is typed', async () => {
    const services = await openWhyEditor();

    typeText('My why', 'For my kids');
    await advanceTime(1000);

    expect(getPendingSectionValue(services, 'why')).toBe('For my kids');
  });

  test('is saved at once when the app goes to the background', async () => {
    const services = await openWhyEditor();

    typeText('My why', 'For my kids');
    await changeAppState('background');

    expect(getPendingSectionValue(services, 'why')).toBe('For my kids');
  });
});

describe('an over-long why', () => {
  async function typeOverlongWhy() {
    const services = await openWhyEditor();
    typeText('My why', OVERLONG_WHY);
    await advanceTime(1000);
    return services;
  }

  test('is not queued', async () => {
    const services = await typeOverlongWhy();

    expect(listPendingChanges(services)).toEqual([]);
  });

  test('is shown again after a relaunch', async () => {
    const services = await typeOverlongWhy();
    await relaunchAt(services, 'Tabs');
    await navigateTo('Identity');

    await pressButton('My why, Your latest edit isn’t saved yet');

    expect(screen.getByLabelText('My why')).toHaveDisplayValue(OVERLONG_WHY);
  });

  test('can be discarded for the saved version', async () => {
    await typeOverlongWhy();

    await pressButton('Discard it');

    expect(screen.getByLabelText('My why')).toHaveDisplayValue('Old');
  });
});

test('a why that the server rejects is shown again after a relaunch', async () => {
  const services = await openWhyEditor(
    buildSyncRoutes({ status: 'rejected', code: 'CLOCK_AHEAD' }),
  );
  typeText('My why', 'For my kids');
  await pressButton('Done');
  await advanceTime(AUTOSAVE_AND_SYNC_MS);

  await relaunchAt(services, 'WhyEditor');

  expect(screen.getByLabelText('My why')).toHaveDisplayValue('For my kids');
  expect(screen.getByText('Not saved')).toBeOnTheScreen();
});

describe('a later why from another phone', () => {
  async function typeSupersededWhy() {
    const records = [buildSectionRecord('why', 'Theirs')];
    const routes = buildSyncRoutes({ status: 'superseded' }, records);
    const services = await openWhyEditor(routes);
    typeText('My why', 'Mine');
    await advanceTime(AUTOSAVE_AND_SYNC_MS);
    delete routes['POST /sync'];
    return services;
  }

  test('does not replace the typed text', async () => {
    await typeSupersededWhy();

    expect(screen.getByLabelText('My why')).toHaveDisplayValue('Mine');
    expect(screen.getByText('Not saved')).toBeOnTheScreen();
  });

  test('leaves the typed text as a draft that can be saved later', async () => {
    const services = await typeSupersededWhy();
    await relaunchAt(services, 'WhyEditor');

    await pressButton('Save this version');

    expect(getPendingSectionValue(services, 'why')).toBe('Mine');
  });
});

describe('the why questions', () => {
  async function openQuestions() {
    const services = await renderApp({ screen: 'WhyEditor' });
    await userEvent.press(screen.getByRole('tab', { name: 'Help me find it' }));
    return services;
  }

  async function answerQuestion(question, answer) {
    typeText(question, answer);
    await pressButton('Next');
  }

  test('need an answer before the next one', async () => {
    await openQuestions();

    await pressButton('Next');

    expect(screen.getByText('A few words will do.')).toBeOnTheScreen();
  });

  test('resume after a relaunch', async () => {
    const services = await openQuestions();
    await answerQuestion('What do you most want to change?', 'Fitness');

    await relaunchAt(services, 'WhyEditor');

    expect(screen.getByText('Fitness')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Why does that matter?' })).toBeOnTheScreen();
  });

  test('show every answer beside the final sentence', async () => {
    await openQuestions();

    await answerQuestion('What do you most want to change?', 'Fitness');
    await answerQuestion('Why does that matter?', 'Energy');
    await answerQuestion('And why does that matter?', 'Evenings');
    await answerQuestion('Once more: why does that matter?', 'The boys');

    expect(screen.getAllByText(/^(Fitness|Energy|Evenings|The boys)$/)).toHaveLength(4);
    expect(screen.getByLabelText('My why')).toBeOnTheScreen();
  });
});

describe('the Ikigai', () => {
  const records = [buildSectionRecord('ikigai.love', 'Hills')];

  test('opens the text of a tapped region', async () => {
    await renderApp({ records, screen: 'Identity' });

    await pressButton('What you love, answered');

    expect(screen.getByLabelText('What you love')).toHaveDisplayValue('Hills');
  });

  test('resumes at the first empty field', async () => {
    await renderApp({ records, screen: 'Identity' });

    await pressButton('Continue your Ikigai');

    expect(screen.getByRole('heading', { name: 'What are you good at?' })).toBeOnTheScreen();
  });

  test('saves each answer to its own section, and nothing for a skipped one', async () => {
    const services = await renderApp({ screen: 'IkigaiEditor' });

    typeText('What you love', 'Hills');
    await pressButton('Next: what you’re good at');
    await pressButton('Skip');
    typeText('What you can be paid for', 'Maps');
    await pressButton('Close');

    expect(listPendingChanges(services).map(({ data }) => data)).toEqual([
      { section: 'ikigai.love', value: 'Hills' },
      { section: 'ikigai.paidFor', value: 'Maps' },
    ]);
  });

  test('asks a question another way', async () => {
    await renderApp({ screen: 'IkigaiEditor' });

    await pressButton('Ask me another way');

    expect(
      screen.getByRole('heading', { name: 'When do you lose track of time?' }),
    ).toBeOnTheScreen();
  });

  test('shows the earlier answers on the centre step', async () => {
    await renderApp({ records, screen: 'IkigaiEditor', params: { field: 'centre' } });

    expect(screen.getByRole('button', { name: 'What you love: Hills' })).toBeOnTheScreen();
  });
});
