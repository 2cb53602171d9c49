import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { navigationRef } from '../../src/navigation/navigationRef';
import { saveCredentials } from '../../src/store/credentials';
import { DevApp } from '../DevApp';
import { buildDevApiUrl, standIns } from '../standIns';
import { DialogHost } from './dialogs';
import { PhoneFrame } from './PhoneFrame';
import { browserServices } from './services';

const MAX_PHONE_WIDTH = 500;
const MIN_NOTCHED_PHONE_HEIGHT = 700;
const NOTCHED_INSETS = { top: 47, bottom: 30, left: 0, right: 0 };
const PLAIN_INSETS = { top: 24, bottom: 0, left: 0, right: 0 };

// An automated browser sets `window.daystoneLaunch` to `{ apiUrl, credentials? }` before loading.
const launch = window.daystoneLaunch;
const apiUrl = launch?.apiUrl ?? buildDevApiUrl(window.location.hostname);
const services = { ...browserServices, ...standIns, apiUrl };
window.daystone = { services, navigationRef };

function Preview() {
  const { width, height } = useWindowDimensions();
  const insets = height >= MIN_NOTCHED_PHONE_HEIGHT ? NOTCHED_INSETS : PLAIN_INSETS;
  const [isReady, setIsReady] = useState(!launch?.credentials);

  useEffect(() => {
    if (launch?.credentials)
      saveCredentials(services, launch.credentials).then(() => setIsReady(true));
  }, []);

  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={insets}>
        {isReady && <DevApp services={services} isOverlayEnabled={!launch} />}
        <DialogHost />
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}

export const Root = window.innerWidth > MAX_PHONE_WIDTH ? PhoneFrame : Preview;
