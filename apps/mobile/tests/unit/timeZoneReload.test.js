import { reloadAppAsync } from 'expo';
import { AppState } from 'react-native';
import { reloadOnTimeZoneChange } from '../../src/services/timeZoneReload';
import { getTimeZone } from '../../src/utils/timeZone';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('../../src/utils/timeZone');

afterEach(() => jest.clearAllMocks());

test.each([
  ['America/Los_Angeles', 1],
  ['Europe/London', 0],
])('resuming in %s after a launch in London reloads %i times', (timeZone, expectedCount) => {
  getTimeZone.mockReturnValueOnce('Europe/London').mockReturnValueOnce(timeZone);
  reloadOnTimeZoneChange();
  const [, handleAppState] = AppState.addEventListener.mock.lastCall;

  handleAppState('active');

  expect(reloadAppAsync).toHaveBeenCalledTimes(expectedCount);
});
