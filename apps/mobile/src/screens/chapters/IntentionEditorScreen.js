import { TEXT_LIMITS } from '@daystone/domain/limits';
import { useState } from 'react';
import { getErrorMessage } from '../../api/errorMessages';
import { StepHeading } from '../../components/auth/StepHeading';
import {
  INTENTION_REQUIRED_MESSAGE,
  IntentionField,
} from '../../components/chapters/IntentionField';
import { Button } from '../../components/common/Button';
import { FieldError } from '../../components/common/FieldError';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { useAccount, useAccountState } from '../../hooks/useAccount';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSubmit } from '../../hooks/useSubmit';
import { useTextValidation } from '../../hooks/useTextValidation';
import { saveIntention } from '../../store/chapters';
import { selectActiveChapter } from '../../store/selectors';

const ERROR_MESSAGES = {
  CHAPTER_CLOSED: 'This chapter was closed on another phone, so its intention can’t change.',
};

/** Edits the active chapter's intention. `route.params.intention` optionally prefills the field. */
export function IntentionEditorScreen({ navigation, route }) {
  const account = useAccount();
  const isOnline = useIsOnline();
  // Fixed on opening, so that a closing on another phone cannot redirect the edit to the next chapter.
  const [chapter] = useState(useAccountState(selectActiveChapter));
  const [intention, setIntention] = useState(route.params?.intention ?? chapter.intention);
  const liftGuard = useDiscardGuard(intention !== chapter.intention);
  const { errorMessage, validateText } = useTextValidation(
    intention,
    TEXT_LIMITS.intention,
    INTENTION_REQUIRED_MESSAGE,
  );

  const { submit, isSubmitting, error } = useSubmit(async () => {
    if (!validateText()) return;
    await saveIntention(account, chapter.id, intention);
    liftGuard();
    if (navigation.isFocused()) navigation.goBack();
  });

  const footer = (
    <>
      <FieldError message={error && getErrorMessage(error, ERROR_MESSAGES)} />
      <Button
        label="Save intention"
        isLoading={isSubmitting}
        isDisabled={!isOnline}
        onPress={submit}
      />
    </>
  );

  return (
    <Screen header={<ScreenHeader title="Edit intention" isModal />} footer={footer}>
      <OfflineBanner message="Offline. This edit needs a connection." />
      <StepHeading overline={`Chapter ${chapter.number}`} title="What is it for?">
        One sentence. Your days so far still count.
      </StepHeading>
      <IntentionField
        value={intention}
        error={errorMessage}
        onChangeText={setIntention}
        autoFocus
      />
    </Screen>
  );
}
