import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { FormProvider, useForm, useFormState } from 'react-hook-form';
import { useAdminMutation } from '../../hooks/useAdmin';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSubmit } from '../../hooks/useSubmit';
import { formatCount } from '../../utils/formatNumbers';
import { Button } from '../common/Button';
import { FieldError } from '../common/FieldError';
import { OfflineBanner } from '../common/OfflineBanner';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { getAdminErrorMessage } from './adminErrors';
import { DestructiveButton } from './DestructiveButton';

function ErrorSummary({ control }) {
  const { errors } = useFormState({ control });
  const errorCount = Object.keys(errors).length;
  if (errorCount === 0) return null;
  return (
    <FieldError
      message={errors.root?.message ?? `Check ${formatCount(errorCount, 'detail')} above.`}
    />
  );
}

/**
 * A form that creates a resource, or with `resourceId` edits one. Children are its fields.
 * - `save(api, id, values)` sends the request.
 * - `fieldsByErrorCode` names the field beside which an error of the server is shown.
 * - `removal` holds the DestructiveButton props for deleting an existing resource.
 */
export function EditorScreen({
  noun,
  resourceId,
  defaultValues,
  save,
  fieldsByErrorCode = {},
  removal,
  children,
}) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  // The id is fixed before the first attempt, so that a retry cannot create a second resource.
  const [id] = useState(() => resourceId ?? randomUUID());
  const form = useForm({ defaultValues });
  const { isDirty } = useFormState({ control: form.control });
  const liftGuard = useDiscardGuard(isDirty);
  const { mutateAsync: saveValues } = useAdminMutation((api, values) => save(api, id, values));

  function closeEditor() {
    liftGuard();
    if (navigation.isFocused()) navigation.goBack();
  }

  function showServerError(error) {
    const fieldName = fieldsByErrorCode[error.code] ?? 'root';
    form.setError(fieldName, { message: getAdminErrorMessage(error) });
  }

  const { submit, isSubmitting } = useSubmit(
    form.handleSubmit((values) => saveValues(values).then(closeEditor, showServerError)),
  );

  const header = (
    <>
      <ScreenHeader title={`${resourceId ? 'Edit' : 'New'} ${noun}`} isModal />
      <OfflineBanner message="Offline. Keep this open and save when you’re connected." />
    </>
  );
  const footer = (
    <>
      <ErrorSummary control={form.control} />
      <Button
        label={resourceId ? 'Save changes' : `Publish ${noun}`}
        isLoading={isSubmitting}
        isDisabled={!isOnline}
        onPress={submit}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <FormProvider {...form}>{children}</FormProvider>
      {removal && <DestructiveButton {...removal} onDone={closeEditor} />}
    </Screen>
  );
}
