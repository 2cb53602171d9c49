import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/layout';
import { RatingStars } from '../chapters/RatingStars';
import { Card } from '../common/Card';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';

export function StoryClosing({ closing }) {
  if (!closing) {
    return (
      <Text variant="prose" color="textMuted" align="center" style={styles.openEnding}>
        To be continued.
      </Text>
    );
  }
  return (
    <Card variant="hero">
      <Row justify="space-between" isWrapping>
        <Text role="heading" variant="overline" color="accent">
          {closing.title}
        </Text>
        <RatingStars rating={closing.rating} />
      </Row>
      {Boolean(closing.reflection) && (
        <Text variant="prose" color="onHero">
          {closing.reflection}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  openEnding: { paddingBottom: spacing.md },
});
