import { StyleSheet } from 'react-native';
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
      style={styles.button}
      {...buttonProps}
    />
  );
}

const styles = StyleSheet.create({
  button: { minWidth: 62 },
});
