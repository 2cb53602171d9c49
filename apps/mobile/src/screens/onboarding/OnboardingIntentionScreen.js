import { calculateChapterEndDate, CHAPTER_LENGTH_DAYS } from '@daystone/domain/chapters';
import { TEXT_LIMITS } from '@daystone/domain/limits';
import { Keyboard } from 'react-native';
import { StepHeading } from '../../components/auth/StepHeading';
import { IntentionField } from '../../components/chapters/IntentionField';
import { Button } from '../../components/common/Button';
import { Column } from '../../components/common/Stack';
import { IntentionSuggestions } from '../../components/onboarding/IntentionSuggestions';
import { OnboardingStep } from '../../components/onboarding/OnboardingStep';
import { useOnboardingDraft } from '../../hooks/useOnboardingDraft';
import { useTextValidation } from '../../hooks/useTextValidation';
import { useToday } from '../../hooks/useToday';
import { formatDateRange } from '../../utils/formatDates';

export function OnboardingIntentionScreen({ navigation }) {
  const today = useToday();
  const [draft, updateDraft] = useOnboardingDraft();
  const { errorMessage, validateText } = useTextValidation(
    draft.intention,
    TEXT_LIMITS.intention,
    'Write a few words, or pick a starting point.',
  );

  function openNextStep() {
    if (!validateText()) return;
    Keyboard.dismiss();
    navigation.navigate('OnboardingHabits');
  }

  return (
    <OnboardingStep stepNumber={3} footer={<Button label="Continue" onPress={openNextStep} />}>
      <StepHeading
        overline={`Chapter 1 · ${formatDateRange(today, calculateChapterEndDate(today))}`}
        title={`What are the next ${CHAPTER_LENGTH_DAYS} days for?`}
      >
        One sentence. You’ll see it every morning.
      </StepHeading>
      <Column gap="lg">
        <IntentionField
          value={draft.intention}
          error={errorMessage}
          onChangeText={(intention) => updateDraft({ intention })}
        />
        <IntentionSuggestions
          intention={draft.intention}
          onSelect={(intention) => updateDraft({ intention })}
        />
      </Column>
    </OnboardingStep>
  );
}
