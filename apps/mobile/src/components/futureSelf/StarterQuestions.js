import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../styles/layout';
import { Icon } from '../common/Icon';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { FutureSelfHero } from './FutureSelfHero';

const QUESTIONS = [
  { icon: 'book-outline', text: 'What did I write yesterday?' },
  { icon: 'compass-outline', text: 'What matters most now?' },
  { icon: 'repeat-outline', text: 'What pattern am I missing?' },
  { icon: 'flame-outline', text: 'How do I bounce back?' },
];

export function StarterQuestions({ isDisabled, onSelect }) {
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
    >
      <FutureSelfHero
        overline="You, some years on"
        title="I remember this chapter well"
        message="I’ve stood where you’re standing. Ask me anything, or start with one of these."
      />
      <ListCard>
        {QUESTIONS.map(({ icon, text }) => (
          <ListRow
            key={text}
            icon={icon}
            title={text}
            trailing={<Icon name="arrow-up" color="accentText" size={18} />}
            isDisabled={isDisabled}
            onPress={() => onSelect(text)}
          />
        ))}
      </ListCard>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.base, paddingTop: spacing.xs, gap: spacing.md },
});
