import { REPLY_REPORT_REASONS } from '@daystone/domain/futureSelf';
import { useReportReply } from '../../hooks/useReplyReports';
import { ActionSheet } from '../common/ActionSheet';
import { REPORT_REASON_DETAILS } from './reportReasons';

export function ReportReplySheet({ exchangeId, isVisible, onClose }) {
  const reportReply = useReportReply();
  return (
    <ActionSheet
      title="Report this reply"
      message="Our team will read this one reply. They won’t see your name or the rest of the conversation."
      actions={REPLY_REPORT_REASONS.map((reason) => ({
        ...REPORT_REASON_DETAILS[reason],
        onPress: () => reportReply({ exchangeId, reason }),
      }))}
      isVisible={isVisible}
      onClose={onClose}
    />
  );
}
