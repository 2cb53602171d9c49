import { useMutation } from '@tanstack/react-query';
import { getCommunityErrorMessage } from '../api/communityErrors';
import { useServices } from './useServices';

/** A mutation that reports its failure in a snackbar. */
export function useCommunityMutation(options) {
  const { snackbar } = useServices();
  return useMutation({
    ...options,
    onError: (error) => snackbar.show({ text: getCommunityErrorMessage(error) }),
  });
}
