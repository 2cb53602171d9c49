import { useNavigation } from '@react-navigation/native';
import { sortBy, sumBy } from 'es-toolkit';
import { useFocusArea } from '../../hooks/useFocusArea';
import { useToday } from '../../hooks/useToday';
import { formatRelativeDate } from '../../utils/formatDates';
import { formatDuration } from '../../utils/formatNumbers';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';
import { formatSessionTimes } from './deepWorkText';
import { AreaDot } from './AreaDot';

function SessionRow({ session }) {
  const navigation = useNavigation();
  const { name, color } = useFocusArea(session.focusAreaId);
  const times = formatSessionTimes(session);
  const duration = formatDuration(session.minutes);

  return (
    <ListRow
      title={name}
      subtitle={times}
      label={`${name}, ${times}, ${duration}`}
      leading={<AreaDot color={color} />}
      trailing={<Text variant="smallStrong">{duration}</Text>}
      onPress={() => navigation.navigate('SessionEditor', { sessionId: session.id })}
    />
  );
}

export function SessionDay({ date, sessions }) {
  const today = useToday();
  return (
    <Column gap="md">
      <SectionHeader title={formatRelativeDate(date, today)}>
        <Text variant="smallMedium" color="textMuted">
          {formatDuration(sumBy(sessions, ({ minutes }) => minutes))}
        </Text>
      </SectionHeader>
      <ListCard>
        {/* Index keys let the list recycle these rows for another day. */}
        {sortBy(sessions, ['startedAt']).map((session, index) => (
          <SessionRow key={index} session={session} />
        ))}
      </ListCard>
    </Column>
  );
}
