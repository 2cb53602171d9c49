import { EmailStep } from '../../components/auth/EmailStep';
import { DarkTheme } from '../../components/common/DarkTheme';
import { useEmailSignIn } from '../../hooks/useEmailSignIn';

export function SignInEmailScreen({ navigation }) {
  const { sendCode } = useEmailSignIn();
  return (
    <DarkTheme>
      <EmailStep
        overline="Join or sign in"
        title="Enter your e-mail"
        explanation="We’ll send you a short code. There’s no password to remember."
        sendCode={sendCode}
        onSent={(email) => navigation.navigate('SignInCode', { email })}
      />
    </DarkTheme>
  );
}
