import { useNavigation } from '@react-navigation/native';
import { Badge } from '../../components/common/Badge';
import { Card } from '../../components/common/Card';
import { DetailScreen } from '../../components/common/DetailScreen';
import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { SectionHeader } from '../../components/common/SectionHeader';
import { Column } from '../../components/common/Stack';
import { Text } from '../../components/common/Text';
import { useAdminOverview } from '../../hooks/useAdmin';
import { formatCount, formatNumber } from '../../utils/formatNumbers';

function ReportsHero({ reportCount }) {
  const hasReports = reportCount > 0;
  return (
    <Card variant="hero">
      <Text variant="overline" color="accent">
        Staff only
      </Text>
      <Column gap="xs">
        <Text role="heading" variant="title" color="onHero">
          {hasReports ? `${formatCount(reportCount, 'report')} to review` : 'Nothing to review'}
        </Text>
        <Text variant="small" color="onHeroMuted">
          {hasReports
            ? 'Aim to decide on each one within a day.'
            : 'Anything that members report will wait for you here.'}
        </Text>
      </Column>
    </Card>
  );
}

function AdminRow({ routeName, pendingCount = 0, title, subtitle, icon }) {
  const navigation = useNavigation();
  const pendingText = `${formatNumber(pendingCount)} waiting`;
  const pendingProps = pendingCount > 0 && {
    label: `${title}, ${pendingText}`,
    trailing: <Badge label={pendingText} />,
  };
  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={subtitle}
      onPress={() => navigation.navigate(routeName)}
      {...pendingProps}
    />
  );
}

function AdminSections({ overview }) {
  return (
    <>
      <ReportsHero reportCount={overview.reviewCaseCount + overview.replyReportCount} />
      <SectionHeader title="Moderate" />
      <ListCard>
        <AdminRow
          routeName="ReviewQueue"
          icon="flag-outline"
          title="Review queue"
          subtitle="Posts and comments"
          pendingCount={overview.reviewCaseCount}
        />
        <AdminRow
          routeName="ReportedReplies"
          icon="sparkles-outline"
          title="Reported replies"
          subtitle="From Future Self"
          pendingCount={overview.replyReportCount}
        />
      </ListCard>
      <SectionHeader title="Publish" />
      <ListCard>
        <AdminRow
          routeName="AdminMeetups"
          icon="calendar-outline"
          title="Meet-ups"
          subtitle={`${formatNumber(overview.upcomingMeetupCount)} coming up`}
        />
        <AdminRow
          routeName="AdminPockets"
          icon="people-outline"
          title="Pockets"
          subtitle={formatCount(overview.pocketCount, 'local group')}
        />
        <AdminRow
          routeName="AdminLibrary"
          icon="library-outline"
          title="Library"
          subtitle={formatCount(overview.libraryItemCount, 'item')}
        />
      </ListCard>
    </>
  );
}

export function AdminScreen() {
  const query = useAdminOverview();
  return (
    <DetailScreen title="Admin" query={query}>
      <AdminSections overview={query.data} />
    </DetailScreen>
  );
}
