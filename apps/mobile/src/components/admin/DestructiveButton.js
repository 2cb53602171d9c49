import { useAdminMutation } from '../../hooks/useAdmin';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import { Button } from '../common/Button';
import { FieldError } from '../common/FieldError';
import { Column } from '../common/Stack';
import { getAdminErrorMessage } from './adminErrors';

/** Asks with the dialog options `confirmation`, then calls `sendRequest(api)`. */
export function DestructiveButton({ label, icon, confirmation, sendRequest, onDone }) {
  const isOnline = useIsOnline();
  const { dialogs } = useServices();
  const { mutate, isPending, error } = useAdminMutation(sendRequest);

  async function confirmRequest() {
    const isConfirmed = await dialogs.confirm({ ...confirmation, isDestructive: true });
    if (isConfirmed) mutate(undefined, { onSuccess: () => onDone?.() });
  }

  return (
    <Column gap="sm">
      <FieldError message={error && getAdminErrorMessage(error)} />
      <Button
        label={label}
        icon={icon}
        variant="destructive"
        isLoading={isPending}
        isDisabled={!isOnline}
        onPress={confirmRequest}
      />
    </Column>
  );
}
