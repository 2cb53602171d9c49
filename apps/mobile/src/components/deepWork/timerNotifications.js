import { MAX_SESSION_MINUTES } from '@daystone/domain/deepWork';
import { getReachTime, isTimerPaused } from '@daystone/domain/deepWorkTimer';
import { NOTIFICATION_LIMITS } from '@daystone/domain/limits';
import { uniqBy } from 'es-toolkit';
import { formatCount } from '../../utils/formatNumbers';

/** Lists the notifications that `timer` has yet to reach: the time limit and the target. */
export function listTimerNotifications(timer, now) {
  if (!timer || isTimerPaused(timer)) return [];

  const events = [
    {
      minutes: MAX_SESSION_MINUTES,
      title: 'Your timer stopped at four hours',
      body: 'If you finished earlier, you can shorten the session.',
    },
    {
      minutes: timer.targetMinutes,
      title: `${formatCount(timer.targetMinutes, 'minute')} done`,
      body: 'You’ve reached your target. Stop here, or keep going.',
    },
  ];
  return uniqBy(events, ({ minutes }) => minutes)
    .map(({ minutes, title, body }) => ({
      title,
      body,
      date: new Date(getReachTime(timer, minutes)),
      target: { screen: 'DeepWork' },
    }))
    .filter(({ date }) => date > now)
    .slice(0, NOTIFICATION_LIMITS.deepWork);
}
