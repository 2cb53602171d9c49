import { StepHeading } from '../../components/auth/StepHeading';
import { Button } from '../../components/common/Button';
import { OnboardingStep } from '../../components/onboarding/OnboardingStep';
import { HomeAreaPicker } from '../../components/profile/HomeAreaPicker';
import { useOnboardingDraft } from '../../hooks/useOnboardingDraft';

export function OnboardingHomeAreaScreen({ navigation }) {
  const [draft, updateDraft] = useOnboardingDraft();

  return (
    <OnboardingStep
      stepNumber={2}
      footer={
        <Button
          label={draft.homeArea ? 'Continue' : 'Skip for now'}
          variant={draft.homeArea ? 'primary' : 'secondary'}
          onPress={() => navigation.navigate('OnboardingIntention')}
        />
      }
    >
      <HomeAreaPicker
        introduction={
          <StepHeading overline="Men near you" title="Where do you call home?">
            To find local groups and meet-ups.
          </StepHeading>
        }
        homeArea={draft.homeArea}
        onChange={(homeArea) => updateDraft({ homeArea })}
      />
    </OnboardingStep>
  );
}
