import { getWeekStart } from '@daystone/domain/dates';
import { summarizeWeek } from '@daystone/domain/weeklyReview';
import { useNavigation } from '@react-navigation/native';
import { useHabitHistory } from '../../hooks/useHabitHistory';
import { formatPercent } from '../../utils/formatNumbers';
import { ListRow } from '../common/ListRow';
import { formatPointChange } from '../weeklyReview/formatPointChange';

export function WeekRow() {
  const navigation = useNavigation();
  const history = useHabitHistory();
  const { completionRate, pointChange } = summarizeWeek({
    ...history,
    weekStart: getWeekStart(history.today),
  });

  return (
    <ListRow
      icon={pointChange < 0 ? 'trending-down-outline' : 'trending-up-outline'}
      title={
        completionRate === null ? 'A fresh week' : `${formatPercent(completionRate)} of habits kept`
      }
      subtitle={
        pointChange === null
          ? 'Open your weekly review'
          : formatPointChange(pointChange, 'last week')
      }
      subtitleColor={pointChange > 0 ? 'success' : 'textMuted'}
      onPress={() => navigation.navigate('WeeklyReview')}
    />
  );
}
