import { useRef } from 'react';
import { DetailScreen, getExistingResource } from '../../components/common/DetailScreen';
import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SectionHeader } from '../../components/common/SectionHeader';
import { SkeletonList } from '../../components/common/Skeleton';
import { CardListItem } from '../../components/community/CardListItem';
import { CommentComposer } from '../../components/community/CommentComposer';
import { CommentRow } from '../../components/community/CommentRow';
import { ContentActionsProvider } from '../../components/community/ContentActions';
import { FullPostCard } from '../../components/community/PostCard';
import { useComments } from '../../hooks/useComments';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePost } from '../../hooks/usePosts';

const HEADER = (
  <>
    <ScreenHeader title="Post" />
    <OfflineBanner message="Offline. Connect to like or comment." />
  </>
);

const NOT_FOUND_STATE = {
  icon: 'chatbubble-ellipses-outline',
  title: 'This post isn’t available',
  message: 'It may have been deleted or hidden.',
};

export function PostScreen({ navigation, route }) {
  const { postId } = route.params;
  const isOnline = useIsOnline();
  const postQuery = usePost(postId);
  const comments = useComments(postId);
  const listRef = useRef(null);
  const inputRef = useRef(null);

  const post = getExistingResource(postQuery);
  if (!post) return <DetailScreen title="Post" query={postQuery} notFoundState={NOT_FOUND_STATE} />;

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
              <FullPostCard post={post} onPressComments={() => inputRef.current.focus()} />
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
