import { normalizeLine } from '@daystone/domain/text';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useAccountState } from '../../../hooks/useAccount';
import { selectEntry } from '../../../store/journal';
import { spacing } from '../../../styles/layout';
import { ListCard } from '../../common/ListCard';
import { ListRow } from '../../common/ListRow';
import { SectionHeader } from '../../common/SectionHeader';
import { Text } from '../../common/Text';

export function DayJournal({ date }) {
  const navigation = useNavigation();
  const entry = useAccountState((state) => selectEntry(state, date));
  const isWritten = entry !== undefined;

  return (
    <>
      <SectionHeader title="Journal" />
      <ListCard>
        {isWritten && (
          <Text variant="prose" numberOfLines={5} style={styles.excerpt}>
            {normalizeLine(entry.body)}
          </Text>
        )}
        <ListRow
          icon={isWritten ? 'book-outline' : 'create-outline'}
          title={isWritten ? 'Open this entry' : 'Write about this day'}
          subtitle={isWritten ? null : 'Its page is still blank.'}
          onPress={() => navigation.navigate('JournalEditor', { date })}
        />
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  excerpt: { marginVertical: spacing.md },
});
