import { useNavigation } from '@react-navigation/native';
import { getErrorMessage } from '../../api/errorMessages';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useProfileActions } from '../../hooks/useProfileActions';
import { useSubmit } from '../../hooks/useSubmit';
import { Button } from '../common/Button';
import { FieldError } from '../common/FieldError';
import { OfflineBanner } from '../common/OfflineBanner';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';

const MESSAGES_BY_CODE = {
  SLUR_DETECTED: 'We can’t show that name to members. Try an initial or another form of it.',
};

/** A modal form that saves the profile's `fields`, unless `validateFields` returns false. */
export function ProfileEditor({
  title,
  fields,
  hasChanges,
  validateFields = () => true,
  children,
}) {
  const navigation = useNavigation();
  const { updateProfile } = useProfileActions();
  const liftGuard = useDiscardGuard(hasChanges);

  const { submit, isSubmitting, error } = useSubmit(async () => {
    if (!validateFields()) return;
    if (hasChanges) await updateProfile(fields);
    liftGuard();
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <Screen
      header={<ScreenHeader title={title} isModal />}
      footer={
        <>
          <FieldError message={error && getErrorMessage(error, MESSAGES_BY_CODE)} />
          <Button label="Save" isLoading={isSubmitting} onPress={submit} />
        </>
      }
    >
      <OfflineBanner message="Offline. Connect to save this change." />
      {children}
    </Screen>
  );
}
