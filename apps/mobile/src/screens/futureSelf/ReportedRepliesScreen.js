import { EmptyState } from '../../components/common/EmptyState';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ReplyReportCard } from '../../components/futureSelf/ReplyReportCard';
import { useReplyReports } from '../../hooks/useReplyReports';

export function ReportedRepliesScreen() {
  const reports = useReplyReports();
  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <ScreenHeader title="Reported replies" />
          <OfflineBanner message="Offline. Connect to review reports." />
        </>
      }
    >
      <PagedList
        pagedQuery={reports}
        renderItem={({ item }) => <ReplyReportCard key={item.id} report={item} />}
        emptyState={
          <EmptyState
            icon="shield-checkmark-outline"
            title="Nothing to review"
            message="When a member reports a Future Self reply, it appears here without his name."
          />
        }
      />
    </Screen>
  );
}
