import { useMutation, useQueryClient } from '@tanstack/react-query';
import { getErrorMessage } from '../api/errorMessages';
import { deleteReplyReport, fetchReplyReports, reportReply } from '../api/futureSelf';
import { useAccount } from './useAccount';
import { usePagedQuery } from './usePagedQuery';
import { useServices } from './useServices';

const REPORTS_KEY = ['futureSelf', 'reports'];

export function useReportReply() {
  const { api } = useAccount();
  const { snackbar } = useServices();
  return useMutation({
    mutationFn: ({ exchangeId, reason }) => reportReply(api, exchangeId, { reason }),
    onSuccess: () => snackbar.show({ text: 'Thank you. We’ll look at that reply.' }),
    onError: (error) => snackbar.show({ text: getErrorMessage(error) }),
  }).mutate;
}

export function useReplyReports() {
  const { api } = useAccount();
  return usePagedQuery({
    queryKey: REPORTS_KEY,
    fetchPage: (cursor) => fetchReplyReports(api, cursor),
  });
}

export function useCloseReplyReport(reportId) {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  const { snackbar } = useServices();
  return useMutation({
    mutationFn: () => deleteReplyReport(api, reportId),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: REPORTS_KEY }),
    onError: (error) => snackbar.show({ text: getErrorMessage(error) }),
  });
}
