import { useEffect, useState } from 'react';
import { CelebrationProvider } from '../components/app/CelebrationProvider';
import { useServices } from '../hooks/useServices';
import { useSession } from '../hooks/useSession';
import { FEATURES } from './features';
import { navigationRef } from './navigationRef';
import { StackContainer } from './StackContainer';
import { TabNavigator } from './TabNavigator';

const SCREENS = [
  { name: 'Tabs', component: TabNavigator },
  ...FEATURES.flatMap(({ screens }) => screens),
];
const ROOT_COMPONENTS = FEATURES.flatMap(({ rootComponents = [] }) => rootComponents);

export function MemberNavigator() {
  const { notifications } = useServices();
  const isLocked = useSession((session) => session.isLocked);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    // On iOS a modal screen would open above the app lock, so a tap waits for the unlock.
    if (!isReady || isLocked) return undefined;
    return notifications.subscribeToTaps(({ screen, params }) =>
      navigationRef.navigate(screen, params),
    );
  }, [isReady, isLocked, notifications]);

  return (
    <CelebrationProvider>
      <StackContainer screens={SCREENS} onReady={() => setIsReady(true)} />
      {ROOT_COMPONENTS.map((RootComponent, index) => (
        <RootComponent key={index} />
      ))}
    </CelebrationProvider>
  );
}
