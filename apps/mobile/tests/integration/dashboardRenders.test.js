import { screen, userEvent } from '@testing-library/react-native';
import { useHabitChecks } from '../../src/hooks/useHabitChecks';
import { buildHabitRecord, TODAY } from '../support/records';
import { advanceTime, renderApp } from '../support/renderApp';
import { createSyncRoute } from '../support/syncRoute';

// Each render of a habit's row calls this hook with the habit's id.
jest.mock('../../src/hooks/useHabitChecks', () => {
  const actual = jest.requireActual('../../src/hooks/useHabitChecks');
  return { ...actual, useHabitChecks: jest.fn(actual.useHabitChecks) };
});

test('a check and its acknowledgement re-render no other habit’s row', async () => {
  const records = ['Read', 'Train', 'Plan'].map((name) =>
    buildHabitRecord({ id: name, name, startDate: TODAY }),
  );
  await renderApp({ records, routes: { 'POST /sync': createSyncRoute() } });
  useHabitChecks.mockClear();

  await userEvent.press(screen.getByRole('checkbox', { name: 'Train' }));
  await advanceTime(1000);

  expect(new Set(useHabitChecks.mock.calls.flat())).toEqual(new Set(['Train']));
});
