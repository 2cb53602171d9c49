import { isTimerPaused, pauseTimer, resumeTimer } from '@daystone/domain/deepWorkTimer';
import { saveTimer, stopTimer } from '../store/deepWorkTimer';
import { formatDuration } from '../utils/formatNumbers';
import { useAccount } from './useAccount';
import { useCelebrate } from './useCelebrate';
import { useFocusArea } from './useFocusArea';
import { useServices } from './useServices';
import { useSubmit } from './useSubmit';

export function useTimerControls(timer) {
  const account = useAccount();
  const celebrate = useCelebrate();
  const { haptics, snackbar } = useServices();
  const focusArea = useFocusArea(timer.focusAreaId);

  function togglePause() {
    haptics.playSelection();
    const updateTimer = isTimerPaused(timer) ? resumeTimer : pauseTimer;
    saveTimer(account, updateTimer(timer, Date.now()));
  }

  function setFocusArea(focusAreaId) {
    saveTimer(account, { ...timer, focusAreaId });
  }

  const { submit: stopSession } = useSubmit(async () => {
    const { status, session } = await stopTimer(account, timer);
    if (status === 'discarded') {
      snackbar.show({ text: 'That was under a minute, so it wasn’t saved.' });
    }
    if (status === 'saved') {
      const title = `${formatDuration(session.minutes)} of deep work`;
      celebrate({ icon: 'timer', title, message: `Added to ${focusArea.name}.` });
    }
  });

  return { togglePause, setFocusArea, stopSession };
}
