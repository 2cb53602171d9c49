import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/layout';
import { ChapterGrid } from '../chapters/ChapterGrid';
import { Card } from '../common/Card';
import { Logo } from '../common/Logo';
import { Column } from '../common/Stack';
import { StatRow } from '../common/StatRow';
import { Text } from '../common/Text';

const MAX_LARGE_TITLE_LENGTH = 80;

export function StoryCover({ story, chapter }) {
  const titleVariant = story.intention.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title';
  return (
    <Card variant="hero" style={styles.cover}>
      <Column gap="md" align="center">
        <Logo size={52} color="onHero" />
        <Text variant="overline" color="accent">
          {story.title}
        </Text>
        <Text role="heading" variant={titleVariant} color="onHero" align="center">
          {story.intention}
        </Text>
        <Text variant="small" color="onHeroMuted" align="center">
          {story.dateRange}
        </Text>
      </Column>
      <ChapterGrid chapter={chapter} />
      <StatRow stats={story.stats} isOnHero />
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { paddingTop: spacing.xxl, paddingHorizontal: spacing.base, gap: spacing.xl },
});
