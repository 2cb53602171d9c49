import { getChapterDayNumber, getChapterRange } from '@daystone/domain/chapters';
import { addDays } from '@daystone/domain/dates';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ChapterNotStarted } from '../../components/chapters/ChapterNotStarted';
import { DayDeepWork } from '../../components/chapters/days/DayDeepWork';
import { DayHabits } from '../../components/chapters/days/DayHabits';
import { DayJournal } from '../../components/chapters/days/DayJournal';
import { DayPicker } from '../../components/chapters/days/DayPicker';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SkeletonList } from '../../components/common/Skeleton';
import { Column } from '../../components/common/Stack';
import { Text } from '../../components/common/Text';
import { useAccountState } from '../../hooks/useAccount';
import { useToday } from '../../hooks/useToday';
import { selectChapter } from '../../store/chapters';
import { selectIsHistoryLoaded } from '../../store/selectors';
import { spacing } from '../../styles/layout';
import { formatDate } from '../../utils/formatDates';

export function ChapterDaysScreen({ route }) {
  const today = useToday();
  const chapter = useAccountState((state) => selectChapter(state, route.params.chapterId));
  const isHistoryLoaded = useAccountState(selectIsHistoryLoaded);
  const lastDayNumber = getChapterDayNumber(chapter, getChapterRange(chapter, today).endDate);
  const [dayNumber, setDayNumber] = useState(
    chapter.status === 'active' ? Math.max(lastDayNumber, 1) : 1,
  );
  const date = addDays(chapter.startDate, dayNumber - 1);

  if (lastDayNumber < 1) return <ChapterNotStarted chapter={chapter} />;
  return (
    <Screen header={<ScreenHeader title={`Chapter ${chapter.number}, day by day`} />}>
      <DayPicker
        chapter={chapter}
        selectedDayNumber={dayNumber}
        lastDayNumber={lastDayNumber}
        onSelect={setDayNumber}
      />
      <Column aria-live="polite" style={styles.heading}>
        <Text variant="overline" color="accentText">
          Day {dayNumber}
          {date === today && ' · Today'}
        </Text>
        <Text role="heading" variant="heading">
          {formatDate(date, 'full')}
        </Text>
      </Column>
      <DayHabits date={date} />
      {isHistoryLoaded ? (
        <>
          <DayJournal date={date} />
          <DayDeepWork date={date} />
        </>
      ) : (
        <SkeletonList rowCount={2} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.sm, paddingHorizontal: spacing.xs },
});
