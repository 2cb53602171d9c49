import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../src/components/common/Icon';
import { IconButton } from '../../src/components/common/IconButton';
import { TabHeader } from '../../src/components/common/TabHeader';
import { Touchable } from '../../src/components/common/Touchable';
import { palettes } from '../../src/styles/colors';
import { spacing } from '../../src/styles/layout';
import { BillingControls } from './BillingControls';
import { DemoLogins } from './DemoLogins';

/** A handle on the screen's edge that opens the development tools. */
export function DevOverlay({ services, onSession }) {
  const [isOpen, setIsOpen] = useState(false);
  const { top, bottom } = useSafeAreaInsets();

  async function handleSession(session) {
    await onSession(session);
    setIsOpen(false);
  }

  if (!isOpen) {
    return (
      <Touchable
        label="Open dev tools"
        hitSlop={spacing.sm}
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      >
        <Icon name="build" color="white" size={12} />
      </Touchable>
    );
  }
  return (
    <ScrollView
      style={styles.panel}
      contentContainerStyle={[styles.content, { paddingTop: top, paddingBottom: bottom }]}
    >
      <TabHeader subtitle="Not part of the released app" title="Dev tools">
        <IconButton
          label="Close dev tools"
          icon="close"
          variant="surface"
          onPress={() => setIsOpen(false)}
        />
      </TabHeader>
      <DemoLogins services={services} onSession={handleSession} />
      <BillingControls controls={services.billing.controls} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '42%',
    right: 0,
    width: spacing.base,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: spacing.sm,
    borderBottomLeftRadius: spacing.sm,
    backgroundColor: palettes.light.avatars[2],
  },
  panel: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    backgroundColor: palettes.light.background,
  },
  content: { paddingHorizontal: spacing.base, gap: spacing.md },
});
