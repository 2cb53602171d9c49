import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../styles/layout';
import { IconButton } from '../common/IconButton';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { Photo } from './Photo';

export function DraftPhoto({ photo, isDisabled, onRemove }) {
  const { photoPicker } = useServices();
  return (
    <ListCard style={styles.card}>
      <ListRow
        leading={
          <View style={styles.thumbnail}>
            <Photo source={{ uri: photoPicker.getUri(photo) }} size={photo} label="Your photo" />
          </View>
        }
        title="Photo added"
        subtitle="Its location and camera details aren’t shared."
        trailing={
          <IconButton
            label="Remove photo"
            icon="close"
            color="textMuted"
            isDisabled={isDisabled}
            onPress={onRemove}
          />
        }
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingLeft: spacing.md, paddingRight: spacing.xs },
  thumbnail: { width: 96 },
});
