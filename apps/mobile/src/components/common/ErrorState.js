import { getErrorMessage } from '../../api/errorMessages';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, messagesByCode, isRetrying = false, onRetry }) {
  const isNetworkError = error.code === 'NETWORK';
  return (
    <EmptyState
      icon={isNetworkError ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={isNetworkError ? 'No connection' : 'That didn’t load'}
      message={getErrorMessage(error, messagesByCode)}
      action={{ label: 'Retry', icon: 'refresh', isLoading: isRetrying, onPress: onRetry }}
    />
  );
}
