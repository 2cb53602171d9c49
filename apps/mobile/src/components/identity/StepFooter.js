import { StyleSheet } from 'react-native';
import { radii, roundCorners, sizes } from '../../styles/layout';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Stack';

/** The footer of a multi-step flow. Omit `onPrevious` on the first step. */
export function StepFooter({ nextLabel, onNext, onPrevious }) {
  return (
    <Row>
      {onPrevious && (
        <IconButton
          label="Previous question"
          icon="arrow-back"
          variant="surface"
          onPress={onPrevious}
          style={styles.previous}
        />
      )}
      <Button label={nextLabel} onPress={onNext} style={styles.next} />
    </Row>
  );
}

const styles = StyleSheet.create({
  previous: { ...roundCorners(radii.control), width: sizes.button, height: sizes.button },
  next: { flex: 1 },
});
