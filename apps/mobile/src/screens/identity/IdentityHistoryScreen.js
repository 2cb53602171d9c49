import { compareIdentities } from '@daystone/domain/identityHistory';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Card } from '../../components/common/Card';
import { Chip } from '../../components/common/Chip';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { Text } from '../../components/common/Text';
import { ComparisonSection, TextComparison } from '../../components/identity/ComparisonSection';
import { IKIGAI_CONTENT } from '../../components/identity/ikigaiContent';
import { useAccountState } from '../../hooks/useAccount';
import { selectIdentity } from '../../store/identity';
import { selectChapters } from '../../store/selectors';
import { spacing } from '../../styles/layout';
import { formatDate } from '../../utils/formatDates';
import { formatCount } from '../../utils/formatNumbers';

function renderWhyRow(comparison) {
  return <TextComparison key="why" title="What it’s all for" comparison={comparison} />;
}

function renderIkigaiRow(comparison) {
  const { title } = IKIGAI_CONTENT[comparison.field];
  return <TextComparison key={comparison.field} title={title} comparison={comparison} />;
}

function SnapshotComparison({ chapter }) {
  const identity = useAccountState(selectIdentity);
  const { why, roles, ikigai, breaking, building, changeCount } = compareIdentities(
    chapter.identitySnapshot,
    identity,
  );
  const changeText = changeCount === 0 ? 'No changes' : formatCount(changeCount, 'change');

  return (
    <>
      <Card variant="hero" style={styles.hero}>
        <Text variant="overline" color="accent">
          {formatDate(chapter.closedDate, 'shortWithYear')} to today
        </Text>
        <Text role="heading" variant="heading" color="onHero">
          {changeText} since Chapter {chapter.number}
        </Text>
        <Text variant="small" color="onHeroMuted">
          Your intention then: “{chapter.intention}”
        </Text>
      </Card>
      <ComparisonSection title="Why" comparisons={why} renderRow={renderWhyRow} />
      <ComparisonSection title="Roles" comparisons={roles} />
      <ComparisonSection title="Ikigai" comparisons={ikigai} renderRow={renderIkigaiRow} />
      <ComparisonSection title="Patterns I’m breaking" comparisons={breaking} />
      <ComparisonSection title="Patterns I’m building" comparisons={building} />
    </>
  );
}

function ChapterChips({ chapters, selectedChapter, onSelect }) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      style={styles.chipScroller}
      contentContainerStyle={styles.chips}
    >
      {chapters.map(({ id, number }) => (
        <Chip
          key={id}
          label={`Chapter ${number}`}
          isSelected={id === selectedChapter.id}
          onPress={() => onSelect(id)}
        />
      ))}
    </ScrollView>
  );
}

export function IdentityHistoryScreen({ navigation }) {
  const chapters = useAccountState(selectChapters)
    .filter(({ identitySnapshot }) => identitySnapshot)
    .reverse();
  const [selectedId, setSelectedId] = useState(null);
  const chapter = chapters.find(({ id }) => id === selectedId) ?? chapters[0];

  const header = (
    <>
      <ScreenHeader title="History" />
      {chapters.length > 1 && (
        <ChapterChips chapters={chapters} selectedChapter={chapter} onSelect={setSelectedId} />
      )}
    </>
  );

  return (
    <Screen header={header}>
      {chapter ? (
        <SnapshotComparison chapter={chapter} />
      ) : (
        <EmptyState
          icon="time-outline"
          title="See how you change"
          message="Each time you close a chapter, a copy of your identity is kept here to compare with today."
          action={{ label: 'See your chapter', onPress: () => navigation.navigate('Chapters') }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.sm },
  chipScroller: { flexGrow: 0, marginHorizontal: -spacing.base },
  chips: { paddingHorizontal: spacing.base, gap: spacing.sm },
});
