import { REPORT_REASON_LIMIT } from '@daystone/domain/community';
import { useState } from 'react';
import { getCommunityErrorMessage } from '../../api/communityErrors';
import { useReportContent } from '../../hooks/useReportContent';
import { useServices } from '../../hooks/useServices';
import { useSubmit } from '../../hooks/useSubmit';
import { getTextError } from '../../utils/textErrors';
import { Button } from '../common/Button';
import { FieldError } from '../common/FieldError';
import { OptionList } from '../common/OptionList';
import { Sheet } from '../common/Sheet';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';
import { TextButton } from '../common/TextButton';
import { TextField } from '../common/TextField';

const OTHER_OPTION = 'Something else';
const OPTIONS = [
  'Harassment or bullying',
  'Hate or violence',
  'Sexual content',
  'Spam or selling',
  'Someone may be at risk',
  OTHER_OPTION,
].map((title) => ({ value: title, title }));

function ReportForm({ content, onSent }) {
  const reportContent = useReportContent();
  const [selectedOption, setSelectedOption] = useState('');
  const [otherReason, setOtherReason] = useState('');
  const reason = selectedOption === OTHER_OPTION ? otherReason : selectedOption;
  const { submit, isSubmitting, error } = useSubmit(async () => {
    await reportContent({ ...content, reason });
    onSent();
  });

  return (
    <>
      {/* The field replaces the options, so that it and the button fit above the keyboard. */}
      {selectedOption === OTHER_OPTION ? (
        <Column>
          <TextField
            label="What’s wrong?"
            value={otherReason}
            onChangeText={setOtherReason}
            limit={REPORT_REASON_LIMIT}
            returnKeyType="done"
            autoFocus
          />
          <TextButton
            label="Choose a reason instead"
            isCompact
            onPress={() => setSelectedOption('')}
          />
        </Column>
      ) : (
        <OptionList options={OPTIONS} value={selectedOption} onSelect={setSelectedOption} />
      )}
      <FieldError message={getCommunityErrorMessage(error)} />
      <Button
        label="Send report"
        isLoading={isSubmitting}
        isDisabled={getTextError(reason, REPORT_REASON_LIMIT) !== null}
        onPress={submit}
      />
      <Text variant="caption" color="textMuted" align="center">
        The author isn’t told who reported it.
      </Text>
    </>
  );
}

/** `sheet` comes from useSheet, and its subject is a post or comment with its `contentType`. */
export function ReportSheet({ sheet }) {
  const { snackbar } = useServices();

  function handleSent() {
    sheet.close();
    snackbar.show({ text: 'Report sent. Our team will take a look.' });
  }

  return (
    <Sheet
      title={`Report this ${sheet.subject.contentType}`}
      isVisible={sheet.isVisible}
      onClose={sheet.close}
    >
      <ReportForm content={sheet.subject} onSent={handleSent} />
    </Sheet>
  );
}
