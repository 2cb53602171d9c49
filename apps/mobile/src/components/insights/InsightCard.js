import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/layout';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { INSIGHT_CONTENT } from './insightContent';

/** `name` is a key of INSIGHT_CONTENT. `reading` is one sentence about the chart in `children`. */
export function InsightCard({ name, reading, isHero = false, children }) {
  return (
    <Card variant={isHero ? 'hero' : 'surface'} style={styles.card}>
      <Column gap="xs">
        <Text role="heading" variant="overline" color={isHero ? 'accent' : 'accentText'}>
          {INSIGHT_CONTENT[name].title}
        </Text>
        <Text variant="prose" color={isHero ? 'onHero' : 'text'}>
          {reading}
        </Text>
      </Column>
      {children}
    </Card>
  );
}

export function InsufficientDataCard({ name }) {
  const { title, icon, requirement } = INSIGHT_CONTENT[name];
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <IconTile icon={icon} />
        <Column isFlexible>
          <Text role="heading" variant="overline" color="accentText">
            {title}
          </Text>
          <Text variant="prose">Not enough data yet</Text>
          <Text variant="small" color="textMuted">
            {requirement}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.base },
});
