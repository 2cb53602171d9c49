import { StyleSheet } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../styles/layout';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { ListCard } from '../common/ListCard';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';

const GUIDELINES = [
  {
    icon: 'people-outline',
    title: 'Back each other',
    text: 'Be straight, never cruel. No bullying, threats, slurs or hate.',
  },
  {
    icon: 'shield-checkmark-outline',
    title: 'Keep it decent',
    text: 'Nothing sexual, violent or illegal, and nothing that puts a child at risk.',
  },
  {
    icon: 'lock-closed-outline',
    title: 'Keep it here',
    text: 'Don’t pass on another man’s story, photos or details.',
  },
  { icon: 'pricetag-outline', title: 'No selling', text: 'No adverts, schemes or spam.' },
];

export function GuidelineList() {
  const { supportEmail } = useServices();
  return (
    <>
      <Card variant="hero">
        <Text variant="overline" color="accent">
          How we talk here
        </Text>
        <Text variant="heading" color="onHero">
          Say it as you would to a friend, face to face.
        </Text>
      </Card>
      <ListCard>
        {GUIDELINES.map(({ icon, title, text }) => (
          <Row key={title} gap="md" align="flex-start" accessible style={styles.guideline}>
            <IconTile icon={icon} />
            <Column isFlexible>
              <Text variant="bodyMedium">{title}</Text>
              <Text variant="small" color="textMuted">
                {text}
              </Text>
            </Column>
          </Row>
        ))}
      </ListCard>
      <Text variant="small" color="textMuted" selectable style={styles.note}>
        You can report or block from the menu on any post or comment. We remove what breaks these
        rules and may suspend its author.
        {supportEmail && ` To ask or appeal, write to ${supportEmail}.`}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  guideline: { paddingVertical: spacing.md },
  note: { paddingHorizontal: spacing.xs },
});
