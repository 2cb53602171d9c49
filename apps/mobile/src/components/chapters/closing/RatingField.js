import { MAX_CHAPTER_RATING, MIN_CHAPTER_RATING } from '@daystone/domain/chapters';
import { range } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import { useServices } from '../../../hooks/useServices';
import { sizes } from '../../../styles/layout';
import { formatCount } from '../../../utils/formatNumbers';
import { Card } from '../../common/Card';
import { FieldError } from '../../common/FieldError';
import { Icon } from '../../common/Icon';
import { Row } from '../../common/Stack';
import { Text } from '../../common/Text';
import { Touchable } from '../../common/Touchable';

const RATING_CAPTIONS = {
  1: 'A hard chapter',
  2: 'An uneven chapter',
  3: 'A steady chapter',
  4: 'A strong chapter',
  5: 'One to remember',
};

export function RatingField({ rating, error, onChange }) {
  const { haptics } = useServices();

  function selectRating(value) {
    haptics.playSelection();
    onChange(value);
  }

  return (
    <Card style={styles.card}>
      <Row gap="xs" role="radiogroup" aria-label="Rating">
        {range(MIN_CHAPTER_RATING, MAX_CHAPTER_RATING + 1).map((value) => (
          <Touchable
            key={value}
            role="radio"
            label={formatCount(value, 'star')}
            aria-checked={value === rating}
            onPress={() => selectRating(value)}
            style={styles.star}
          >
            <Icon name={value <= rating ? 'star' : 'star-outline'} color="accentStrong" size={40} />
          </Touchable>
        ))}
      </Row>
      {error ? (
        <FieldError message={error} />
      ) : (
        <Text variant="small" color="textMuted">
          {RATING_CAPTIONS[rating] ?? 'Only you will see this'}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
  star: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
