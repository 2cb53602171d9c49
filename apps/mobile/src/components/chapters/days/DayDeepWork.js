import { filterByDateRange, sumDeepWorkMinutes } from '@daystone/domain/activity';
import { sortBy } from 'es-toolkit';
import { useAccountState } from '../../../hooks/useAccount';
import { useFocusArea } from '../../../hooks/useFocusArea';
import { selectSessions } from '../../../store/deepWorkSessions';
import { formatDuration } from '../../../utils/formatNumbers';
import { ListCard } from '../../common/ListCard';
import { ListRow } from '../../common/ListRow';
import { SectionHeader } from '../../common/SectionHeader';
import { Text } from '../../common/Text';
import { AreaDot } from '../../deepWork/AreaDot';
import { formatSessionTimes } from '../../deepWork/deepWorkText';

function SessionRow({ session }) {
  const { name, color } = useFocusArea(session.focusAreaId);
  return (
    <ListRow
      leading={<AreaDot color={color} />}
      title={name}
      subtitle={formatSessionTimes(session)}
      trailing={<Text variant="smallStrong">{formatDuration(session.minutes)}</Text>}
    />
  );
}

export function DayDeepWork({ date }) {
  const range = { startDate: date, endDate: date };
  const sessions = sortBy(filterByDateRange(useAccountState(selectSessions), range), ['startedAt']);

  return (
    <>
      <SectionHeader title="Deep work">
        {sessions.length > 1 && (
          <Text variant="smallStrong" color="accentText">
            {formatDuration(sumDeepWorkMinutes(sessions, range))}
          </Text>
        )}
      </SectionHeader>
      <ListCard>
        {sessions.length === 0 && <ListRow icon="timer-outline" title="No session on this day" />}
        {sessions.map((session) => (
          <SessionRow key={session.id} session={session} />
        ))}
      </ListCard>
    </>
  );
}
