import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useAccount, useAccountState } from '../../hooks/useAccount';
import { keepCappedSession, selectCappedSession } from '../../store/deepWorkTimer';
import { spacing } from '../../styles/layout';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Row } from '../common/Stack';
import { formatSessionTimes } from './deepWorkText';

/** Offers to shorten the session that the time limit stopped. Renders nothing without one. */
export function CappedSessionNotice() {
  const navigation = useNavigation();
  const account = useAccount();
  const session = useAccountState(selectCappedSession);

  if (!session) return null;
  return (
    <Card style={styles.card}>
      <ListRow
        icon="hourglass-outline"
        title="Stopped at four hours"
        subtitle={`Saved as ${formatSessionTimes(session)}. Did you finish earlier?`}
      />
      <Row isWrapping>
        <Button
          label="Keep it"
          variant="muted"
          isCompact
          onPress={() => keepCappedSession(account)}
          style={styles.button}
        />
        <Button
          label="Shorten it"
          variant="muted"
          icon="cut-outline"
          isCompact
          onPress={() => navigation.navigate('SessionEditor', { sessionId: session.id })}
          style={styles.button}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.sm },
  button: { flexGrow: 1, minWidth: '45%' },
});
