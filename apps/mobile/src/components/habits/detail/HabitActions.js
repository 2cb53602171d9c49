import { useHabitActions } from '../../../hooks/useHabitActions';
import { useHabitChecks } from '../../../hooks/useHabitChecks';
import { ListCard } from '../../common/ListCard';
import { ListRow } from '../../common/ListRow';

export function HabitActions({ habit }) {
  const { pauseHabit, resumeHabit, archiveHabit, confirmDeletion } = useHabitActions(habit);
  const isDeletable = useHabitChecks(habit.id).size === 0;
  const pauseRowProps = habit.paused
    ? {
        icon: 'play-outline',
        title: 'Resume',
        subtitle: 'Back on its schedule from today',
        onPress: resumeHabit,
      }
    : {
        icon: 'pause-outline',
        title: 'Pause',
        subtitle: 'For illness or travel. Your streak waits.',
        onPress: pauseHabit,
      };

  if (habit.archived && !isDeletable) return null;
  return (
    <ListCard>
      {!habit.archived && <ListRow {...pauseRowProps} trailing={null} />}
      {!habit.archived && (
        <ListRow
          icon="archive-outline"
          title="Archive"
          subtitle="Put it away and keep its ticks and XP"
          trailing={null}
          onPress={archiveHabit}
        />
      )}
      {isDeletable && (
        <ListRow
          icon="trash-outline"
          title="Delete"
          subtitle="Only possible while it has no ticks"
          isDestructive
          trailing={null}
          onPress={confirmDeletion}
        />
      )}
    </ListCard>
  );
}
