import { Keyboard } from 'react-native';
import { StepHeading } from '../../components/auth/StepHeading';
import { Button } from '../../components/common/Button';
import { Logo } from '../../components/common/Logo';
import { Row } from '../../components/common/Stack';
import { TextButton } from '../../components/common/TextButton';
import { OnboardingStep } from '../../components/onboarding/OnboardingStep';
import { NameField, useNameValidation } from '../../components/profile/NameField';
import { useOnboardingDraft } from '../../hooks/useOnboardingDraft';
import { useSignOut } from '../../hooks/useSignOut';

export function OnboardingNameScreen({ navigation }) {
  const [draft, updateDraft] = useOnboardingDraft();
  const { errorMessage, validateText } = useNameValidation(draft.displayName);
  const { signOut, isSigningOut } = useSignOut();

  function openNextStep() {
    if (!validateText()) return;
    Keyboard.dismiss();
    navigation.navigate('OnboardingHomeArea');
  }

  return (
    <OnboardingStep
      stepNumber={1}
      header={
        <Row justify="space-between">
          <Logo size={32} />
          <TextButton
            label="Sign out"
            color="textMuted"
            isCompact
            isDisabled={isSigningOut}
            onPress={signOut}
          />
        </Row>
      }
      footer={<Button label="Continue" onPress={openNextStep} />}
    >
      <StepHeading overline="Welcome to Daystone" title="What should we call you?">
        A first name and an initial is plenty.
      </StepHeading>
      <NameField
        value={draft.displayName}
        error={errorMessage}
        onChangeText={(displayName) => updateDraft({ displayName })}
        onSubmitEditing={openNextStep}
        returnKeyType="next"
      />
    </OnboardingStep>
  );
}
