import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';

export function CrashScreen({ resetErrorBoundary }) {
  return (
    <Screen>
      <EmptyState
        icon="construct-outline"
        title="Something went wrong"
        message="Everything you’ve saved is still on this phone."
        action={{ label: 'Try again', onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}
