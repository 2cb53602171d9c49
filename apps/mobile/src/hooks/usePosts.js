import { useNavigation } from '@react-navigation/native';
import { useMutationState, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { deletePost, getPost, listPosts, setPostLike } from '../api/posts';
import {
  getFeedKey,
  getPostKey,
  removeCachedPosts,
  updateCachedPost,
  updateFeedPost,
} from './postCache';
import { useAccount } from './useAccount';
import { useCommunityMutation } from './useCommunityMutation';
import { usePagedQuery } from './usePagedQuery';

const LIKE_MUTATION_KEY = ['like'];

function applyLike(post, isLiked) {
  if (post.isLiked === isLiked) return post;
  return { ...post, isLiked, likeCount: post.likeCount + (isLiked ? 1 : -1) };
}

export function useFeed(pocketId) {
  const { api } = useAccount();
  return usePagedQuery({
    queryKey: getFeedKey(pocketId),
    fetchPage: (cursor) => listPosts(api, { pocketId, cursor }),
    // A cache update marks every feed as fresh, even one that joining or leaving has invalidated.
    refetchOnMount: 'always',
  });
}

/** Reads one post, and passes its current counts, or its deletion, on to the feeds. */
export function usePost(postId) {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: getPostKey(postId),
    queryFn: () => getPost(api, postId),
    staleTime: 0,
  });
  const post = query.error?.status === 404 ? null : query.data;

  useEffect(() => {
    if (post !== undefined) updateFeedPost(queryClient, postId, () => post);
  }, [queryClient, postId, post]);

  return query;
}

/** Returns a function that opens a post's screen, which shows the feed's copy while it loads. */
export function useOpenPost() {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  return (post) => {
    queryClient.setQueryData(getPostKey(post.id), post);
    navigation.navigate('Post', { postId: post.id });
  };
}

/** Shows pending likes on top of the cached `post`, so that a failed one needs no rollback. */
export function usePostLike(post) {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  const { mutate } = useCommunityMutation({
    mutationKey: LIKE_MUTATION_KEY,
    // The scope sends rapid toggles one at a time, in order.
    scope: { id: 'like' },
    mutationFn: (like) => setPostLike(api, like),
    onSuccess: (response, { postId, isLiked }) =>
      updateCachedPost(queryClient, postId, (cachedPost) => applyLike(cachedPost, isLiked)),
  });
  const pendingLike = useMutationState({
    filters: { mutationKey: LIKE_MUTATION_KEY, status: 'pending' },
    select: ({ state }) => state.variables,
  }).findLast(({ postId }) => postId === post.id);

  const { isLiked, likeCount } = pendingLike ? applyLike(post, pendingLike.isLiked) : post;
  return { isLiked, likeCount, toggleLike: () => mutate({ postId: post.id, isLiked: !isLiked }) };
}

export function useDeletePost() {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  return useCommunityMutation({
    mutationFn: (post) => deletePost(api, post.id),
    onSuccess: (response, post) => removeCachedPosts(queryClient, ({ id }) => id === post.id),
  });
}
