import { useQueryClient } from '@tanstack/react-query';
import { sortBy, uniqBy } from 'es-toolkit';
import { createComment, deleteComment, listComments } from '../api/comments';
import { mapPageItems, removePageItems } from '../utils/pagedData';
import { getCommentsKey, updateCachedPost } from './postCache';
import { useAccount } from './useAccount';
import { useCommunityMutation } from './useCommunityMutation';
import { usePagedQuery } from './usePagedQuery';

function changeCommentCount(queryClient, postId, difference) {
  updateCachedPost(queryClient, postId, (post) => ({
    ...post,
    commentCount: Math.max(post.commentCount + difference, 0),
  }));
}

export function useComments(postId) {
  const { api } = useAccount();
  const { items, ...pagedQuery } = usePagedQuery({
    queryKey: getCommentsKey(postId),
    fetchPage: (cursor) => listComments(api, { postId, cursor }),
    staleTime: 0,
  });
  // A new comment is appended to the last loaded page, and a later page may hold it again.
  return {
    ...pagedQuery,
    items:
      items &&
      sortBy(
        uniqBy(items, ({ id }) => id),
        ['createdAt'],
      ),
  };
}

/** Returns a function that publishes `{ id, body }` and rejects when that fails. */
export function useCreateComment(postId) {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  return async (fields) => {
    const comment = await createComment(api, postId, fields);
    queryClient.setQueryData(getCommentsKey(postId), (data) =>
      mapPageItems(data, (comments, pageIndex) =>
        pageIndex === data.pages.length - 1 ? [...comments, comment] : comments,
      ),
    );
    changeCommentCount(queryClient, postId, 1);
  };
}

export function useDeleteComment() {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  return useCommunityMutation({
    mutationFn: (comment) => deleteComment(api, comment.id),
    onSuccess(response, comment) {
      queryClient.setQueryData(getCommentsKey(comment.postId), (data) =>
        removePageItems(data, ({ id }) => id === comment.id),
      );
      changeCommentCount(queryClient, comment.postId, -1);
    },
  });
}
