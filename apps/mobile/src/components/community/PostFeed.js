import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { COMMUNITY_MESSAGES } from '../../api/communityErrors';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePostDraft } from '../../hooks/usePostDraft';
import { useFeed } from '../../hooks/usePosts';
import { EmptyState } from '../common/EmptyState';
import { PagedList } from '../common/PagedList';
import { ContentActionsProvider } from './ContentActions';
import { DraftCard } from './DraftCard';
import { FeedPostCard } from './PostCard';
import { PostSkeleton } from './PostSkeleton';

/** The main feed, or that of the Pocket `pocketId`. Place it in a non-scrollable Screen. */
export function PostFeed({ pocketId, pocketName, header }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const feed = useFeed(pocketId);
  const postDraft = usePostDraft(pocketId);
  const listRef = useRef(null);
  const hasDraft = postDraft.draft !== null;

  // A new draft, and then the post that replaces it, appear at the top.
  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [hasDraft]);

  const openComposer = () => navigation.navigate('ComposePost', { pocketId, pocketName });

  const listHeader = (
    <>
      {header}
      {hasDraft && <DraftCard postDraft={postDraft} onEdit={openComposer} />}
    </>
  );

  return (
    <ContentActionsProvider>
      <PagedList
        ref={listRef}
        pagedQuery={feed}
        renderItem={({ item }) => <FeedPostCard post={item} />}
        getItemType={({ image }) => (image ? 'photo' : 'text')}
        ListHeaderComponent={header || hasDraft ? listHeader : null}
        skeleton={<PostSkeleton />}
        messagesByCode={COMMUNITY_MESSAGES}
        emptyState={
          <EmptyState
            icon="chatbubbles-outline"
            title="No posts yet"
            message="Share a win, a setback or a question. Someone has to go first."
            action={{ label: 'Write the first post', isDisabled: !isOnline, onPress: openComposer }}
          />
        }
      />
    </ContentActionsProvider>
  );
}
