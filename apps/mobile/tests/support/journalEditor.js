import { fireEvent, screen } from '@testing-library/react-native';
import { renderAppWithPrompts } from './journal';
import { TODAY } from './records';
import { launchApp, listPendingChanges, navigateTo } from './renderApp';
import { createMemoryStorage } from './memoryStorage';

export function renderEditor({ date = TODAY, ...options } = {}) {
  return renderAppWithPrompts({ screen: 'JournalEditor', params: { date }, ...options });
}

export function getEntryInput() {
  return screen.getByLabelText('Journal entry');
}

export function typeText(text) {
  fireEvent.changeText(getEntryInput(), text);
}

export function listPendingEdits(services) {
  return listPendingChanges(services).map(({ data }) => data);
}

/** Opens today's entry after a kill, which keeps only what had reached storage by then. */
export async function reopenAfterKill(services) {
  const storage = createMemoryStorage(services.storage.values);
  screen.unmount();
  await launchApp({ ...services, storage });
  await navigateTo('JournalEditor', { date: TODAY });
}
