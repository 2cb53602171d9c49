import { calculateChapterEndDate, CHAPTER_LENGTH_DAYS } from '@daystone/domain/chapters';
import { addDays } from '@daystone/domain/dates';
import { TEXT_LIMITS } from '@daystone/domain/limits';
import { useNavigation } from '@react-navigation/native';
import { getErrorMessage } from '../../../api/errorMessages';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useTextValidation } from '../../../hooks/useTextValidation';
import { useToday } from '../../../hooks/useToday';
import { formatDateRange } from '../../../utils/formatDates';
import { Button } from '../../common/Button';
import { FieldError } from '../../common/FieldError';
import { ListCard } from '../../common/ListCard';
import { ListRow } from '../../common/ListRow';
import { SectionHeader } from '../../common/SectionHeader';
import { Text } from '../../common/Text';
import { INTENTION_REQUIRED_MESSAGE, IntentionField } from '../IntentionField';
import { ClosingStep } from './ClosingStep';

const ERROR_MESSAGES = {
  EARLY_CLOSE_UNCONFIRMED: `It isn’t day ${CHAPTER_LENGTH_DAYS} yet. Check this phone’s date and time.`,
  CHAPTER_NOT_STARTED: 'This chapter hasn’t started yet. Check this phone’s date and time.',
};

/** `submission` is the useSubmit result that closes the chapter. */
export function NextIntentionStep({ chapter, draft, onChange, submission }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const startDate = addDays(useToday(), 1);
  const { errorMessage, validateText } = useTextValidation(
    draft.nextIntention,
    TEXT_LIMITS.intention,
    INTENTION_REQUIRED_MESSAGE,
  );
  const { submit, isSubmitting, error } = submission;

  function handleSubmit() {
    if (validateText()) submit();
  }

  const footer = (
    <>
      <FieldError message={error && getErrorMessage(error, ERROR_MESSAGES)} />
      <Button
        label={`Close Chapter ${chapter.number}`}
        isLoading={isSubmitting}
        isDisabled={!isOnline}
        onPress={handleSubmit}
      />
    </>
  );

  return (
    <ClosingStep
      chapter={chapter}
      stepNumber={3}
      overline={`Chapter ${chapter.number + 1} · ${formatDateRange(startDate, calculateChapterEndDate(startDate))}`}
      title={`What are the next ${CHAPTER_LENGTH_DAYS} days for?`}
      footer={footer}
    >
      <IntentionField
        label="Next intention"
        value={draft.nextIntention}
        error={errorMessage}
        readOnly={isSubmitting}
        onChangeText={(nextIntention) => onChange({ nextIntention })}
      />
      <SectionHeader title="Before you turn the page" />
      <ListCard>
        <ListRow
          icon="compass-outline"
          title="Review your identity"
          subtitle="Is it still true? A copy is kept with this chapter."
          isDisabled={isSubmitting}
          onPress={() => navigation.navigate('IdentityReview')}
        />
      </ListCard>
      <Text variant="caption" color="textMuted" align="center">
        Closing is final. You can reword the new intention later.
      </Text>
    </ClosingStep>
  );
}
