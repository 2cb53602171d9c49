import { MAX_ACTIVE_HABITS } from '@daystone/domain/limits';
import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../../common/EmptyState';
import { Screen } from '../../common/Screen';
import { ScreenHeader } from '../../common/ScreenHeader';

export function HabitLimitReached() {
  const navigation = useNavigation();
  return (
    <Screen header={<ScreenHeader title="New habit" isModal />}>
      <EmptyState
        title={`${MAX_ACTIVE_HABITS} habits is the limit`}
        message="Archive one you’ve outgrown to make room. It keeps its ticks and XP."
        action={{
          label: 'See my habits',
          onPress: () => navigation.popTo('Tabs', { screen: 'Habits' }),
        }}
      />
    </Screen>
  );
}
