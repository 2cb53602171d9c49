import { View } from 'react-native';
import { roundCorners } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theme';
import { Icon } from './Icon';

export function IconTile({ icon, isDestructive = false }) {
  const styles = useStyles();
  return (
    <View style={[styles.tile, isDestructive && styles.destructive]}>
      <Icon name={icon} color={isDestructive ? 'error' : 'accentText'} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    ...roundCorners(12),
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentSurface,
  },
  destructive: { backgroundColor: colors.errorSurface },
}));
