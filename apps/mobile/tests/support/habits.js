import { listDates } from '@daystone/domain/dates';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { buildCheckRecords, buildHabitRecord } from './records';
import { renderApp } from './renderApp';

/** Builds the default habit's checks from `startDate` to `endDate` inclusive. */
export function buildCheckRange(startDate, endDate) {
  return buildCheckRecords('habit-1', listDates(startDate, endDate));
}

export function buildOtherHabitRecords(habitCount) {
  return range(habitCount).map((index) =>
    buildHabitRecord({ id: `other-${index}`, name: `Other ${index}`, days: [0] }),
  );
}

export function renderHabitsTab(records, options) {
  return renderApp({ records, screen: 'Tabs', params: { screen: 'Habits' }, ...options });
}

export function renderHabitDetail(records, options) {
  return renderApp({ records, screen: 'HabitDetail', params: { habitId: 'habit-1' }, ...options });
}

export function pressControl(role, name) {
  return userEvent.press(screen.getByRole(role, { name }));
}

export function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}
