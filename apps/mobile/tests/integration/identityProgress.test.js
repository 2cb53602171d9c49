import { buildIdentity } from '@daystone/domain/identity';
import { screen, userEvent } from '@testing-library/react-native';
import { buildSectionRecord, FATHER } from '../support/identity';
import { buildChapterRecord } from '../support/records';
import { pressButton, renderApp } from '../support/renderApp';

const ROLES_RECORD = buildSectionRecord('roles', [FATHER]);

describe('the guided path', () => {
  test('advances when a section is written', async () => {
    await renderApp({ screen: 'Identity' });
    await pressButton('Start the guided path');
    await pressButton('Start with your roles');

    await pressButton('Add Father');
    await pressButton('Done');

    expect(screen.getByRole('progressbar', { name: '1 of 4 steps done' })).toBeOnTheScreen();
  });

  test('resumes at the first unwritten section', async () => {
    await renderApp({ records: [ROLES_RECORD], screen: 'Identity' });

    await pressButton('Continue with your why');
    await pressButton('Next: your why');

    expect(
      screen.getByRole('heading', { name: 'What do you most want to change?' }),
    ).toBeOnTheScreen();
  });

  test('can be hidden', async () => {
    await renderApp({ records: [ROLES_RECORD], screen: 'Identity' });

    await pressButton('Hide the guided path');

    expect(screen.queryByRole('button', { name: 'Continue with your why' })).toBeNull();
  });
});

describe('History', () => {
  const records = [
    ROLES_RECORD,
    buildChapterRecord({
      startDate: '2027-01-01',
      closedDate: '2027-01-31',
      identitySnapshot: buildIdentity([{ section: 'roles', value: [{ ...FATHER, name: 'Dad' }] }]),
    }),
    buildChapterRecord({
      number: 2,
      startDate: '2027-02-01',
      closedDate: '2027-02-28',
      identitySnapshot: buildIdentity([ROLES_RECORD.data]),
    }),
    buildChapterRecord({ number: 3 }),
  ];

  test('explains itself before a chapter is closed', async () => {
    await renderApp({ screen: 'IdentityHistory' });

    expect(screen.getByRole('heading', { name: 'See how you change' })).toBeOnTheScreen();
  });

  test('starts with the last closed chapter', async () => {
    await renderApp({ records, screen: 'IdentityHistory' });

    expect(screen.getByRole('heading', { name: 'No changes since Chapter 2' })).toBeOnTheScreen();
  });

  test('marks what changed since an earlier chapter', async () => {
    await renderApp({ records, screen: 'IdentityHistory' });

    await userEvent.press(screen.getByRole('radio', { name: 'Chapter 1' }));

    expect(screen.getByText('Was “Dad”')).toBeOnTheScreen();
  });
});
