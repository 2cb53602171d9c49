import { getErrorMessage } from '../../api/errorMessages';
import { StepHeading } from '../../components/auth/StepHeading';
import { Button } from '../../components/common/Button';
import { FieldError } from '../../components/common/FieldError';
import { OnboardingStep } from '../../components/onboarding/OnboardingStep';
import { StarterHabitPicker } from '../../components/onboarding/StarterHabitPicker';
import { useAccount } from '../../hooks/useAccount';
import { useOnboardingDraft } from '../../hooks/useOnboardingDraft';
import { useSubmit } from '../../hooks/useSubmit';
import { useToday } from '../../hooks/useToday';
import { finishOnboarding } from '../../store/onboarding';

const MESSAGES_BY_CODE = {
  SLUR_DETECTED: 'We can’t show your name to members. Go back and try another form of it.',
};

export function OnboardingHabitsScreen() {
  const account = useAccount();
  const today = useToday();
  const [draft, updateDraft] = useOnboardingDraft();
  const { submit, isSubmitting, error } = useSubmit(() => finishOnboarding(account, today));

  return (
    <OnboardingStep
      stepNumber={4}
      footer={
        <>
          <FieldError message={error && getErrorMessage(error, MESSAGES_BY_CODE)} />
          <Button label="Start Chapter 1" isLoading={isSubmitting} onPress={submit} />
        </>
      }
    >
      <StepHeading overline="Your first habits" title="Which habits will get you there?">
        Pick a few now, or add your own later.
      </StepHeading>
      <StarterHabitPicker
        selectedHabits={draft.starterHabits}
        isDisabled={isSubmitting}
        onChange={(starterHabits) => updateDraft({ starterHabits })}
      />
    </OnboardingStep>
  );
}
