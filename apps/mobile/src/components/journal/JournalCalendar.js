import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { useToday } from '../../hooks/useToday';
import { spacing } from '../../styles/layout';
import { Card } from '../common/Card';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';
import { CalendarDay } from './CalendarDay';
import { CalendarHeader } from './CalendarHeader';
import { DayMark } from './DayMark';

const MONDAY = 1;
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

function LegendItem({ status, label }) {
  return (
    <Row>
      <DayMark status={status} size={12} />
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
    </Row>
  );
}

export function JournalCalendar() {
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <Calendar
        initialDate={useToday()}
        firstDay={MONDAY}
        hideExtraDays
        theme={CALENDAR_THEME}
        customHeader={CalendarHeader}
        dayComponent={CalendarDay}
        onDayPress={({ dateString }) => navigation.navigate('JournalEditor', { date: dateString })}
      />
      <Row gap="base" justify="center" isWrapping aria-hidden>
        <LegendItem status="written" label="Written" />
        <LegendItem status="missed" label="Missed: tap to fill in" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs, paddingHorizontal: spacing.xs },
});
