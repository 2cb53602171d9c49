import { useRef } from 'react';
import { EmptyState } from '../../components/common/EmptyState';
import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { PagedList } from '../../components/common/PagedList';
import { QueryFallback } from '../../components/common/QueryFallback';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SectionHeader } from '../../components/common/SectionHeader';
import { SkeletonList } from '../../components/common/Skeleton';
import { CardListItem } from '../../components/community/CardListItem';
import { CommentComposer } from '../../components/community/CommentComposer';
import { CommentRow } from '../../components/community/CommentRow';
import { ContentActionsProvider } from '../../components/community/ContentActions';
import { FullPostCard } from '../../components/community/PostCard';
import { PostSkeleton } from '../../components/community/PostSkeleton';
import { useComments } from '../../hooks/useComments';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePost } from '../../hooks/usePosts';

const HEADER = (
  <>
    <ScreenHeader title="Post" />
    <OfflineBanner message="Offline. Connect to like or comment." />
  </>
);

export function PostScreen({ navigation, route }) {
  const { postId } = route.params;
  const isOnline = useIsOnline();
  const postQuery = usePost(postId);
  const comments = useComments(postId);
  const listRef = useRef(null);
  const inputRef = useRef(null);

  if (postQuery.error?.code === 'POST_NOT_FOUND') {
    return (
      <Screen header={HEADER}>
        <EmptyState
          icon="chatbubble-ellipses-outline"
          title="This post isn’t available"
          message="It may have been deleted or hidden."
          action={{ label: 'Back to the feed', onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  if (!postQuery.data) {
    return (
      <Screen header={HEADER}>
        <QueryFallback query={postQuery} skeleton={<PostSkeleton postCount={1} />} />
      </Screen>
    );
  }

  const composer = (
    <CommentComposer
      postId={postId}
      inputRef={inputRef}
      isDisabled={!comments.items}
      // The list has the new comment by the next frame.
      onSent={() => requestAnimationFrame(() => listRef.current?.scrollToEnd())}
    />
  );

  return (
    <Screen header={HEADER} footer={composer} isScrollable={false}>
      <ContentActionsProvider onPostDeleted={navigation.goBack}>
        <PagedList
          ref={listRef}
          pagedQuery={comments}
          renderItem={({ item, index }) => (
            <CardListItem isFirst={index === 0} isLast={item === comments.items?.at(-1)}>
              <CommentRow comment={item} />
            </CardListItem>
          )}
          ItemSeparatorComponent={null}
          ListHeaderComponent={
            <>
              <FullPostCard
                post={postQuery.data}
                onPressComments={() => inputRef.current.focus()}
              />
              <SectionHeader title="Comments" />
            </>
          }
          skeleton={<SkeletonList rowCount={2} />}
          emptyState={
            <ListCard>
              <ListRow
                icon="chatbubble-outline"
                title="No comments yet"
                subtitle="A few words go a long way."
              />
            </ListCard>
          }
          keyboardDismissMode="on-drag"
          onRefresh={() => isOnline && Promise.all([postQuery.refetch(), comments.query.refetch()])}
        />
      </ContentActionsProvider>
    </Screen>
  );
}
