import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';

/** Replaces a screen that needs at least one day of `chapter`. */
export function ChapterNotStarted({ chapter }) {
  const navigation = useNavigation();
  return (
    <Screen header={<ScreenHeader />}>
      <EmptyState
        icon="sunny-outline"
        title={`Chapter ${chapter.number} starts tomorrow`}
        message="Come back once its first day has begun."
        action={{ label: 'Go back', onPress: navigation.goBack }}
      />
    </Screen>
  );
}
