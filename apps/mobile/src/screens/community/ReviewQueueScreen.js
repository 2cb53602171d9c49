import { useState } from 'react';
import { EmptyState } from '../../components/common/EmptyState';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { ContentActionsProvider } from '../../components/community/ContentActions';
import { PostSkeleton } from '../../components/community/PostSkeleton';
import { ReviewCaseCard } from '../../components/moderation/ReviewCaseCard';
import { SuspensionList } from '../../components/moderation/SuspensionList';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useReviewCases } from '../../hooks/useModeration';

const SECTIONS = [
  { value: 'reports', label: 'Reported' },
  { value: 'suspensions', label: 'Suspended' },
];

function ReviewCaseList() {
  const isOnline = useIsOnline();
  const reviewCases = useReviewCases();
  const { isFetching, refetch } = reviewCases.query;
  return (
    <ContentActionsProvider>
      <PagedList
        pagedQuery={reviewCases}
        renderItem={({ item }) => <ReviewCaseCard reviewCase={item} />}
        skeleton={<PostSkeleton />}
        emptyState={
          <EmptyState
            icon="shield-checkmark-outline"
            title="All clear"
            message="Reported posts and comments appear here, oldest first."
            action={{
              label: 'Check again',
              variant: 'secondary',
              isLoading: isFetching,
              isDisabled: !isOnline,
              onPress: refetch,
            }}
          />
        }
      />
    </ContentActionsProvider>
  );
}

export function ReviewQueueScreen() {
  const [section, setSection] = useState('reports');
  const header = (
    <>
      <ScreenHeader title="Review queue" />
      <SegmentedControl options={SECTIONS} value={section} onChange={setSection} />
      <OfflineBanner message="Offline. Connect to act on these." />
    </>
  );

  return (
    <Screen header={header} isScrollable={false}>
      {section === 'reports' ? <ReviewCaseList /> : <SuspensionList />}
    </Screen>
  );
}
