import { CodeStep } from '../../components/auth/CodeStep';
import { DarkTheme } from '../../components/common/DarkTheme';
import { useEmailSignIn } from '../../hooks/useEmailSignIn';

export function SignInCodeScreen({ route }) {
  const { sendCode, verifyCode } = useEmailSignIn();
  return (
    <DarkTheme>
      <CodeStep
        overline="Join or sign in"
        submitLabel="Sign in"
        email={route.params.email}
        sendCode={sendCode}
        verifyCode={verifyCode}
      />
    </DarkTheme>
  );
}
