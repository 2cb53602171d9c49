import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/layout';
import { Card } from '../common/Card';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';
import { ExpandableText } from '../journal/ExpandableText';

export function StoryIdentity({ title, sections }) {
  if (sections.length === 0) return null;
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {sections.map(({ label, text }) => (
        <Column key={label} gap="xs">
          <Text variant="overline" color="accentText">
            {label}
          </Text>
          <ExpandableText text={text} />
        </Column>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, gap: spacing.base },
});
