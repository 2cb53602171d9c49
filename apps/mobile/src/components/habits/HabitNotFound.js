import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';

/** The screen for a habit that was deleted, such as on another phone after its reminder arrived. */
export function HabitNotFound({ isModal = false }) {
  const navigation = useNavigation();
  return (
    <Screen header={<ScreenHeader isModal={isModal} />}>
      <EmptyState
        icon="leaf-outline"
        title="This habit is gone"
        message="It was deleted, perhaps on another phone. The rest are still here."
        action={{
          label: 'See my habits',
          onPress: () => navigation.popTo('Tabs', { screen: 'Habits' }),
        }}
      />
    </Screen>
  );
}
