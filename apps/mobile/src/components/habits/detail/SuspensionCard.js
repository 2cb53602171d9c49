import { useHabitActions } from '../../../hooks/useHabitActions';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { Icon } from '../../common/Icon';
import { Row } from '../../common/Stack';
import { Text } from '../../common/Text';

const PAUSED_CONTENT = {
  icon: 'pause-circle-outline',
  title: 'Paused',
  message: 'These days don’t count as missed, and reminders are quiet.',
  actionLabel: 'Resume habit',
};
const ARCHIVED_CONTENT = {
  icon: 'archive-outline',
  title: 'Archived',
  message: 'Its ticks and XP are kept. Restore it to pick up where you left off.',
  actionLabel: 'Restore habit',
};

/** Explains that `habit` is paused or archived, and brings it back. */
export function SuspensionCard({ habit }) {
  const { resumeHabit, restoreHabit } = useHabitActions(habit);
  const { icon, title, message, actionLabel } = habit.archived ? ARCHIVED_CONTENT : PAUSED_CONTENT;

  return (
    <Card variant="hero">
      <Row>
        <Icon name={icon} color="accent" size={18} />
        <Text role="heading" variant="overline" color="accent">
          {title}
        </Text>
      </Row>
      <Text color="onHero">{message}</Text>
      <Button
        label={actionLabel}
        variant="onHero"
        isCompact
        onPress={habit.archived ? restoreHabit : resumeHabit}
      />
    </Card>
  );
}
