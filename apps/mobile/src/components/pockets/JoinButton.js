import { useIsOnline } from '../../hooks/useIsOnline';
import { useMembershipMutation } from '../../hooks/usePockets';
import { Button } from '../common/Button';

export function JoinButton({ pocket, ...buttonProps }) {
  const isOnline = useIsOnline();
  const { mutate: setIsMember, isPending } = useMembershipMutation(pocket.id);
  return (
    <Button
      isLoading={isPending}
      isDisabled={!isOnline}
      onPress={() => setIsMember(true)}
      {...buttonProps}
    />
  );
}
