import { useQueryClient } from '@tanstack/react-query';
import { reportComment } from '../api/comments';
import { reportPost } from '../api/posts';
import { POSTS_KEY } from './postCache';
import { useAccount } from './useAccount';

/** Returns a function that reports a post or comment and rejects when that fails. */
export function useReportContent() {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  return async ({ contentType, id, reason }) => {
    const sendReport = contentType === 'post' ? reportPost : reportComment;
    await sendReport(api, { id, reason });
    // This report may have been the one that hides the content.
    queryClient.invalidateQueries({ queryKey: POSTS_KEY });
  };
}
