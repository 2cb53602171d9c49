import { MAX_FOCUS_AREAS } from '@daystone/domain/limits';
import { useNavigation } from '@react-navigation/native';
import { partition, sumBy } from 'es-toolkit';
import { FloatingButton } from '../../components/common/FloatingButton';
import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SectionHeader } from '../../components/common/SectionHeader';
import { Text } from '../../components/common/Text';
import { AreaDot } from '../../components/deepWork/AreaDot';
import { NoFocusAreas } from '../../components/deepWork/NoFocusAreas';
import { useAccountState } from '../../hooks/useAccount';
import { selectSessions } from '../../store/deepWorkSessions';
import { selectFocusAreas } from '../../store/selectors';
import { formatCount, formatDuration } from '../../utils/formatNumbers';

function describeSessions(sessions) {
  if (sessions.length === 0) return 'No sessions yet';
  const duration = formatDuration(sumBy(sessions, ({ minutes }) => minutes));
  return `${duration} in ${formatCount(sessions.length, 'session')}`;
}

function FocusAreaList({ focusAreas }) {
  const navigation = useNavigation();
  const sessions = useAccountState(selectSessions);
  return (
    <ListCard>
      {focusAreas.map(({ id, name, color }) => (
        <ListRow
          key={id}
          title={name}
          subtitle={describeSessions(sessions.filter(({ focusAreaId }) => focusAreaId === id))}
          leading={<AreaDot color={color} />}
          onPress={() => navigation.navigate('FocusAreaEditor', { focusAreaId: id })}
        />
      ))}
    </ListCard>
  );
}

export function FocusAreasScreen({ navigation }) {
  const focusAreas = useAccountState(selectFocusAreas);
  const [archivedAreas, activeAreas] = partition(focusAreas, ({ archived }) => archived);
  const hasActiveAreas = activeAreas.length > 0;
  const isFull = activeAreas.length >= MAX_FOCUS_AREAS;
  const addButton = (
    <FloatingButton
      label="New area"
      isDisabled={isFull}
      onPress={() => navigation.navigate('FocusAreaEditor')}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title="Focus areas" />}
      floatingButton={hasActiveAreas && addButton}
    >
      {hasActiveAreas ? (
        <>
          <SectionHeader title="Where your effort goes">
            <Text variant="smallMedium" color="textMuted">
              {activeAreas.length} of {MAX_FOCUS_AREAS}
            </Text>
          </SectionHeader>
          {isFull && (
            <Text variant="small" color="textMuted">
              That’s the most you can have. Archive one to add another.
            </Text>
          )}
          <FocusAreaList focusAreas={activeAreas} />
        </>
      ) : (
        <NoFocusAreas />
      )}
      {archivedAreas.length > 0 && (
        <>
          <SectionHeader title="Archived" />
          <FocusAreaList focusAreas={archivedAreas} />
        </>
      )}
    </Screen>
  );
}
