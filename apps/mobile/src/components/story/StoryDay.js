import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/layout';
import { fonts } from '../../styles/typography';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';

export function StoryDay({ day }) {
  return (
    <Column gap="sm" style={styles.day}>
      <Row justify="space-between" isWrapping>
        <Text role="heading" variant="overline" color="accentText">
          {day.label}
        </Text>
        <Text variant="caption" color="textMuted">
          {day.dateText}
        </Text>
      </Row>
      {day.prompt && (
        <Text variant="prose" style={styles.prompt}>
          {day.prompt}
        </Text>
      )}
      <Text variant="prose">{day.body}</Text>
    </Column>
  );
}

export function NoStoryDays() {
  return (
    <Column gap="xs" style={styles.day}>
      <Text role="heading" variant="heading" align="center">
        These pages are still blank
      </Text>
      <Text color="textMuted" align="center">
        Each day you write in your journal appears here, even one you fill in later.
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  prompt: { fontFamily: fonts.serifStrong },
  day: { paddingVertical: spacing.md, paddingHorizontal: spacing.sm },
});
