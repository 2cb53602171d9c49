import { LIBRARY_TOPICS } from '@daystone/domain/library';
import { capitalize } from 'es-toolkit';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../styles/layout';
import { Chip } from '../common/Chip';

/** A null `topic` stands for all topics. */
export function TopicChips({ topic, onChange }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {[null, ...LIBRARY_TOPICS].map((option) => (
        <Chip
          key={option ?? 'all'}
          label={capitalize(option ?? 'all')}
          isSelected={option === topic}
          onPress={() => onChange(option)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.base, marginBottom: -spacing.xs },
  content: { paddingHorizontal: spacing.base, gap: spacing.sm },
});
