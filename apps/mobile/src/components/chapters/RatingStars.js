import { MAX_CHAPTER_RATING } from '@daystone/domain/chapters';
import { range } from 'es-toolkit';
import { Icon } from '../common/Icon';
import { Row } from '../common/Stack';

export function RatingStars({ rating }) {
  return (
    <Row gap="xs" accessible role="img" aria-label={`Rated ${rating} out of ${MAX_CHAPTER_RATING}`}>
      {range(MAX_CHAPTER_RATING).map((index) => (
        <Icon
          key={index}
          name={index < rating ? 'star' : 'star-outline'}
          color="accentStrong"
          size={15}
        />
      ))}
    </Row>
  );
}
