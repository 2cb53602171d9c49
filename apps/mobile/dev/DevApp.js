import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { App } from '../src/App';
import { saveCredentials } from '../src/store/credentials';
import { DevOverlay } from './overlay/DevOverlay';
import { SnackbarHost } from './standIns/snackbar';

export function DevApp({ services, isOverlayEnabled = true }) {
  const [launchCount, setLaunchCount] = useState(0);

  async function relaunchSignedIn({ token, user }) {
    await saveCredentials(services, { userId: user.id, token });
    setLaunchCount(launchCount + 1);
  }

  return (
    <View style={styles.container}>
      <App key={launchCount} services={services} />
      <SnackbarHost />
      {isOverlayEnabled && <DevOverlay services={services} onSession={relaunchSignedIn} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
