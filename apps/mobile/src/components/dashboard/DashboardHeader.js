import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useAccountState } from '../../hooks/useAccount';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useToday } from '../../hooks/useToday';
import { selectUser } from '../../store/selectors';
import { sizes } from '../../styles/layout';
import { formatDate } from '../../utils/formatDates';
import { Avatar } from '../common/Avatar';
import { TabHeader } from '../common/TabHeader';
import { Touchable } from '../common/Touchable';

const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 18;

function getGreeting() {
  const hour = new Date().getHours();
  if (hour < AFTERNOON_START_HOUR) return 'Morning';
  return hour < EVENING_START_HOUR ? 'Afternoon' : 'Evening';
}

/** An edit that syncs at the first attempt is not worth mentioning. */
function useDelayedEditCount() {
  const isOnline = useIsOnline();
  return useAccountState(({ pendingCount, syncError }) =>
    isOnline && !syncError ? 0 : pendingCount,
  );
}

export function DashboardHeader() {
  const navigation = useNavigation();
  const displayName = useAccountState((state) => selectUser(state).displayName);
  const delayedEditCount = useDelayedEditCount();
  const dateText = formatDate(useToday(), 'full');
  const [greeting, setGreeting] = useState(getGreeting);
  useAppStateChange(() => setGreeting(getGreeting()));

  const [firstName] = displayName.split(' ');
  const subtitle = delayedEditCount > 0 ? `${dateText} · ${delayedEditCount} to sync` : dateText;

  return (
    <TabHeader subtitle={subtitle} title={`${greeting}, ${firstName}`}>
      <Touchable label="Profile" onPress={() => navigation.navigate('Profile')}>
        <Avatar name={displayName} size={sizes.touchTarget} />
      </Touchable>
    </TabHeader>
  );
}
