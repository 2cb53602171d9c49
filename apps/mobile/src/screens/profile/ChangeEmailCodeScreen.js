import { CodeStep } from '../../components/auth/CodeStep';
import { useProfileActions } from '../../hooks/useProfileActions';
import { useServices } from '../../hooks/useServices';

export function ChangeEmailCodeScreen({ navigation, route }) {
  const { snackbar } = useServices();
  const { sendEmailChangeCode, changeEmail } = useProfileActions();

  async function verifyCode({ email, code }) {
    await changeEmail({ email, code });
    snackbar.show({ text: `You now sign in with ${email}.` });
    if (navigation.isFocused()) navigation.popTo('EditProfile');
  }

  return (
    <CodeStep
      overline="Signing in"
      submitLabel="Confirm address"
      email={route.params.email}
      sendCode={sendEmailChangeCode}
      verifyCode={verifyCode}
    />
  );
}
