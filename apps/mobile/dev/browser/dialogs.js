import { Modal, StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { Card } from '../../src/components/common/Card';
import { Row } from '../../src/components/common/Stack';
import { Text } from '../../src/components/common/Text';
import { TextButton } from '../../src/components/common/TextButton';
import { palettes } from '../../src/styles/colors';
import { spacing } from '../../src/styles/layout';

const useDialogStore = create(() => ({ dialog: null }));

export const dialogs = {
  confirm: (options) =>
    new Promise((resolve) => useDialogStore.setState({ dialog: { ...options, resolve } })),
};

export function DialogHost() {
  const { dialog } = useDialogStore();
  if (!dialog) return null;

  function closeDialog(isConfirmed) {
    useDialogStore.setState({ dialog: null });
    dialog.resolve(isConfirmed);
  }

  return (
    <Modal transparent onRequestClose={() => closeDialog(false)}>
      <View style={styles.scrim}>
        <Card role="alertdialog">
          <Text variant="section">{dialog.title}</Text>
          <Text color="textMuted">{dialog.message}</Text>
          <Row gap="lg" justify="flex-end" isWrapping>
            <TextButton
              label={dialog.cancelLabel ?? 'Cancel'}
              color="textMuted"
              onPress={() => closeDialog(false)}
            />
            <TextButton
              label={dialog.confirmLabel}
              color={dialog.isDestructive ? 'error' : 'accentText'}
              onPress={() => closeDialog(true)}
            />
          </Row>
        </Card>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    justifyContent: 'center',
    padding: spacing.xxl,
    backgroundColor: palettes.light.scrim,
  },
});
