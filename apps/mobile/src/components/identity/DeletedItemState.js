import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';

/** Replaces the screen of a role or pattern that was deleted, for example on another phone. */
export function DeletedItemState({ noun }) {
  const navigation = useNavigation();
  return (
    <Screen header={<ScreenHeader />}>
      <EmptyState
        icon="compass-outline"
        title={`This ${noun} was deleted`}
        message="Your habits and their ticks are still there."
        action={{ label: 'Go back', onPress: navigation.goBack }}
      />
    </Screen>
  );
}
