import { getLocalDate } from '@daystone/domain/dates';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useCloseReplyReport } from '../../hooks/useReplyReports';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { formatRelativeDate } from '../../utils/formatDates';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { REPORT_REASON_DETAILS } from './reportReasons';
import { SourceList } from './SourceList';

export function ReplyReportCard({ report }) {
  const { dialogs } = useServices();
  const isOnline = useIsOnline();
  const today = useToday();
  const closing = useCloseReplyReport(report.id);
  const reason = REPORT_REASON_DETAILS[report.reason];

  async function confirmClose() {
    const isConfirmed = await dialogs.confirm({
      title: 'Close this report?',
      message: 'Staff won’t be able to read this reply again.',
      confirmLabel: 'Close report',
    });
    if (isConfirmed) closing.mutate();
  }

  return (
    <Card>
      <Column gap="md">
        <Row justify="space-between" isWrapping>
          <Badge label={reason.title} icon={reason.icon} />
          <Text variant="caption" color="textMuted">
            {formatRelativeDate(getLocalDate(report.createdAt), today)}
          </Text>
        </Row>
        <Text variant="prose" selectable>
          {report.reply}
        </Text>
        <SourceList sources={report.sources} />
        <Button
          label="Mark as reviewed"
          icon="checkmark"
          isCompact
          isLoading={closing.isPending}
          isDisabled={!isOnline}
          onPress={confirmClose}
        />
      </Column>
    </Card>
  );
}
