import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useAccountState } from '../../hooks/useAccount';
import { useStreak } from '../../hooks/useHabitChecks';
import { selectIdentity } from '../../store/identity';
import { selectActiveHabits } from '../../store/selectors';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { Column, Row } from '../common/Stack';
import { TextButton } from '../common/TextButton';
import { formatSchedule } from '../habits/habitDisplay';
import { StreakBadge } from '../habits/StreakBadge';
import { EmptyListCard } from './EmptyListCard';
import { openPatternHabitEditor } from './openPatternHabitEditor';
import { PatternIcon } from './PatternIcon';

function PatternRow({ section, pattern, ...rowProps }) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<PatternIcon section={section} />}
      title={pattern.text}
      trailing={null}
      onPress={() => navigation.navigate('PatternEditor', { section, patternId: pattern.id })}
      {...rowProps}
    />
  );
}

function BreakingRow({ pattern }) {
  const { building } = useAccountState(selectIdentity);
  const replacement = building.find(({ id }) => id === pattern.replacementId);
  const subtitle = replacement && `Instead: ${replacement.text}`;
  return <PatternRow section="breaking" pattern={pattern} subtitle={subtitle} />;
}

function LinkedBuildingRow({ pattern, habit }) {
  const streak = useStreak(habit);
  const subtitle = habit.name === pattern.text ? formatSchedule(habit.days) : habit.name;
  return (
    <PatternRow
      section="building"
      pattern={pattern}
      subtitle={subtitle}
      label={`${pattern.text}, ${subtitle}, ${streak}-day streak`}
      trailing={<StreakBadge streak={streak} />}
    />
  );
}

function BuildingRow({ pattern }) {
  const navigation = useNavigation();
  const habit = useAccountState(selectActiveHabits).find(({ id }) => id === pattern.habitId);
  if (habit) return <LinkedBuildingRow pattern={pattern} habit={habit} />;

  return (
    <Row isWrapping style={styles.unlinkedRow}>
      <Column style={styles.pattern}>
        <PatternRow section="building" pattern={pattern} />
      </Column>
      <TextButton
        label="Make it a habit"
        accessibilityLabel={`Make it a habit: ${pattern.text}`}
        isCompact
        onPress={() => openPatternHabitEditor(navigation, pattern)}
        style={styles.habitButton}
      />
    </Row>
  );
}

/** `section` is 'breaking' or 'building'. */
export function PatternList({ section, onEdit }) {
  const patterns = useAccountState(selectIdentity)[section];
  const SectionRow = section === 'breaking' ? BreakingRow : BuildingRow;
  if (patterns.length === 0) return <EmptyListCard section={section} onAdd={onEdit} />;

  return (
    <ListCard>
      {patterns.map((pattern) => (
        <SectionRow key={pattern.id} pattern={pattern} />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  unlinkedRow: { rowGap: 0 },
  // Without a basis, Yoga measures the row at full width and always wraps the button.
  pattern: { flexGrow: 1, flexBasis: '55%' },
  habitButton: { marginLeft: 'auto' },
});
