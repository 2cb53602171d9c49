import { StyleSheet } from 'react-native';
import { radii, roundCorners, spacing } from '../../styles/layout';
import { Card } from '../common/Card';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';
import { Landscape } from './Landscape';

const LARGE_TITLE_MAX_LENGTH = 36;

/** The hero card of a Pocket or a meetup. Children follow the title. */
export function LandscapeHero({ seed, overline, title, isCompact = false, children }) {
  const titleVariant = isCompact || title.length > LARGE_TITLE_MAX_LENGTH ? 'heading' : 'title';
  return (
    <Card variant="hero" style={styles.card}>
      <Landscape seed={seed} style={[styles.artwork, isCompact && styles.compactArtwork]} />
      <Column gap="xs" style={styles.body}>
        <Text variant="overline" color="accent">
          {overline}
        </Text>
        <Text role="heading" variant={titleVariant} color="onHero">
          {title}
        </Text>
        {children}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm, gap: 0 },
  artwork: { ...roundCorners(radii.hero - spacing.sm), aspectRatio: 340 / 150 },
  compactArtwork: { aspectRatio: 340 / 130 },
  body: { padding: spacing.md },
});
