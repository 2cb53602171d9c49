import { screen, userEvent } from '@testing-library/react-native';
import { buildCheckRecords, buildHabitRecord, TODAY } from '../support/records';
import { launchApp, listPendingChanges, renderApp } from '../support/renderApp';

function pressCheckbox(name) {
  return userEvent.press(screen.getByRole('checkbox', { name }));
}

test('checking a habit adds its XP to the total', async () => {
  await renderApp({ records: [buildHabitRecord()] });

  await pressCheckbox('Read');

  expect(await screen.findByText('10 XP')).toBeOnTheScreen();
});

test('unchecking a habit queues a tombstone', async () => {
  const services = await renderApp({
    records: [buildHabitRecord(), ...buildCheckRecords('habit-1', [TODAY])],
  });

  await pressCheckbox('Read');

  expect(listPendingChanges(services)).toEqual([
    { type: 'habitCheck', deleted: true, data: { habitId: 'habit-1', date: TODAY } },
  ]);
});

test('an offline check survives a relaunch', async () => {
  const services = await renderApp({ records: [buildHabitRecord()], isOnline: false });
  await pressCheckbox('Read');
  screen.unmount();

  await launchApp(services);

  expect(screen.getByRole('checkbox', { name: 'Read' })).toBeChecked();
});
