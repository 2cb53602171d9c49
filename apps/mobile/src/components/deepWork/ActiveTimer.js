import { isTimerPaused } from '@daystone/domain/deepWorkTimer';
import { StyleSheet } from 'react-native';
import { useTimerControls } from '../../hooks/useTimerControls';
import { Button } from '../common/Button';
import { Row } from '../common/Stack';
import { FocusAreaStrip } from './FocusAreaStrip';
import { TimerRing } from './TimerRing';

export function ActiveTimer({ timer }) {
  const { togglePause, setFocusArea, stopSession } = useTimerControls(timer);
  const isPaused = isTimerPaused(timer);

  return (
    <>
      <FocusAreaStrip selectedId={timer.focusAreaId} onSelect={setFocusArea} />
      <TimerRing timer={timer} />
      <Row gap="md" align="flex-start" style={styles.controls}>
        <Button
          label="Stop"
          icon="stop"
          variant="secondary"
          onPress={stopSession}
          style={styles.button}
        />
        <Button
          label={isPaused ? 'Resume' : 'Pause'}
          icon={isPaused ? 'play' : 'pause'}
          onPress={togglePause}
          style={styles.button}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { flexGrow: 0.4 },
  button: { flex: 1 },
});
