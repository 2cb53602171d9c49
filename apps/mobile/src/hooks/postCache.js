import { compact } from 'es-toolkit';
import { mapPageItems, prependPageItem, removePageItems } from '../utils/pagedData';

export const POSTS_KEY = ['posts'];
const FEEDS_KEY = [...POSTS_KEY, 'feed'];

export function getFeedKey(pocketId = null) {
  return [...FEEDS_KEY, pocketId];
}

export function getPostKey(postId) {
  return [...POSTS_KEY, 'detail', postId];
}

export function getCommentsKey(postId) {
  return [...POSTS_KEY, 'comments', postId];
}

/** A request that started before a change would overwrite it, and a failed one never shows it. */
function refetchUnsettledQueries(queryClient) {
  queryClient.invalidateQueries({
    queryKey: POSTS_KEY,
    predicate: ({ state }) => state.fetchStatus === 'fetching' || state.status === 'error',
  });
}

/** Puts a new post at the top of the main feed and of its Pocket's feed. */
export function addCachedPost(queryClient, post) {
  for (const feedKey of [getFeedKey(), getFeedKey(post.pocket?.id)]) {
    queryClient.setQueryData(feedKey, (data) => prependPageItem(data, post));
  }
  refetchUnsettledQueries(queryClient);
}

/** Applies `updatePost` to a post's copy in each feed. A result of null removes the copy. */
export function updateFeedPost(queryClient, postId, updatePost) {
  queryClient.setQueriesData({ queryKey: FEEDS_KEY }, (data) =>
    mapPageItems(data, (posts) =>
      compact(posts.map((post) => (post.id === postId ? updatePost(post) : post))),
    ),
  );
}

/** Applies `updatePost` to each cached copy of a post. */
export function updateCachedPost(queryClient, postId, updatePost) {
  queryClient.setQueryData(getPostKey(postId), (post) => post && updatePost(post));
  updateFeedPost(queryClient, postId, updatePost);
  refetchUnsettledQueries(queryClient);
}

export function removeCachedPosts(queryClient, shouldRemove) {
  queryClient.setQueriesData({ queryKey: FEEDS_KEY }, (data) =>
    removePageItems(data, shouldRemove),
  );
  refetchUnsettledQueries(queryClient);
}
