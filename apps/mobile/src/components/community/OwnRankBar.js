import { useState } from 'react';
import { getCommunityErrorMessage } from '../../api/communityErrors';
import { useAccountState } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSetLeaderboardVisibility } from '../../hooks/useLeaderboard';
import { selectUser } from '../../store/selectors';
import { spacing } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theme';
import { Card } from '../common/Card';
import { FieldError } from '../common/FieldError';
import { Icon } from '../common/Icon';
import { ListCard } from '../common/ListCard';
import { Sheet } from '../common/Sheet';
import { SwitchRow } from '../common/SwitchRow';
import { Text } from '../common/Text';
import { formatEntryLabel, formatRankStatus } from './formatRank';
import { LeaderboardRow } from './LeaderboardRow';

function VisibilitySwitch({ isHidden }) {
  const isOnline = useIsOnline();
  const { mutate, isPending, variables, error } = useSetLeaderboardVisibility();
  return (
    <>
      <ListCard>
        <SwitchRow
          icon="eye-off-outline"
          title="Hide me from leaderboards"
          subtitle={isOnline ? 'You keep all your XP' : 'Connect to change this'}
          value={isPending ? variables.isHidden : isHidden}
          isDisabled={!isOnline || isPending}
          onChange={(value) => mutate({ isHidden: value })}
        />
      </ListCard>
      <FieldError message={getCommunityErrorMessage(error)} />
    </>
  );
}

/** The user's own rank. It opens the setting that hides him. */
export function OwnRankBar({ leaderboard, onLayout }) {
  const styles = useStyles();
  const { id: userId, displayName } = useAccountState(selectUser);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { currentUserEntry, isHidden } = leaderboard;
  const status = formatRankStatus(leaderboard);
  const summary = currentUserEntry
    ? formatEntryLabel({ ...currentUserEntry, displayName: 'You' })
    : 'You';

  return (
    <>
      <Card variant="accent" onLayout={onLayout} style={styles.bar}>
        <LeaderboardRow
          entry={{ ...currentUserEntry, userId, displayName }}
          label={`${summary}, ${status}. Leaderboard settings`}
          title="You"
          subtitle={status}
          trailing={
            <Icon name="ellipsis-vertical" color="onAccent" size={16} style={styles.icon} />
          }
          isOnAccent
          onPress={() => setIsSheetVisible(true)}
        />
      </Card>
      <Sheet title="Your place" isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)}>
        <Text color="textMuted" style={styles.explanation}>
          Ranks follow the XP from habits ticked this week or quarter. On equal XP, whoever got
          there first stays ahead.
        </Text>
        <VisibilitySwitch isHidden={isHidden} />
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { paddingVertical: 0, boxShadow: `0 4px 14px ${colors.shadowStrong}` },
  icon: { marginHorizontal: -spacing.xs },
  explanation: { paddingHorizontal: spacing.xs },
}));
