import { EmailStep } from '../../components/auth/EmailStep';
import { useAccountState } from '../../hooks/useAccount';
import { useProfileActions } from '../../hooks/useProfileActions';
import { selectUser } from '../../store/selectors';

export function ChangeEmailScreen({ navigation }) {
  const currentEmail = useAccountState((state) => selectUser(state).email);
  const { sendEmailChangeCode } = useProfileActions();
  const outcome = currentEmail
    ? `It then replaces ${currentEmail}.`
    : 'You can then sign in on any phone.';

  return (
    <EmailStep
      overline="Signing in"
      title={currentEmail ? 'Change your e-mail' : 'Add your e-mail'}
      explanation={`We’ll send a code to the new address. ${outcome}`}
      currentEmail={currentEmail}
      sendCode={sendEmailChangeCode}
      onSent={(email) => navigation.navigate('ChangeEmailCode', { email })}
    />
  );
}
