import { StyleSheet } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../styles/layout';
import { Card } from '../common/Card';
import { DescriptionRow } from '../common/DescriptionRow';
import { ListCard } from '../common/ListCard';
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
        {GUIDELINES.map((guideline) => (
          <DescriptionRow key={guideline.title} {...guideline} />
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
  note: { paddingHorizontal: spacing.xs },
});
