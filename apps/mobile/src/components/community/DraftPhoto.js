import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../styles/layout';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { Photo } from './Photo';

export function DraftPhoto({ photo, isDisabled, onRemove }) {
  const { photoPicker } = useServices();
  return (
    <View style={styles.container}>
      <Photo source={{ uri: photoPicker.getUri(photo) }} size={photo} label="Your photo" />
      <IconButton
        label="Remove photo"
        icon="close"
        variant="surface"
        isDisabled={isDisabled}
        onPress={onRemove}
        style={styles.removeButton}
      />
      <Text variant="caption" color="textMuted" align="center">
        Location and camera details are removed from photos.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  removeButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
