import { StyleSheet } from 'react-native';
import { radii } from '../../styles/layout';
import { Card } from '../common/Card';
import { Gradient } from '../common/Gradient';
import { Icon } from '../common/Icon';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';

/** Opens a settings screen by saying what it is for. */
export function SettingsHero({ icon, title, message }) {
  return (
    <Card variant="hero">
      <Gradient variant="accent" style={styles.iconCircle}>
        <Icon name={icon} color="onAccent" size={24} />
      </Gradient>
      <Column gap="xs">
        <Text role="heading" variant="heading" color="onHero">
          {title}
        </Text>
        <Text variant="small" color="onHeroMuted">
          {message}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  iconCircle: {
    width: 48,
    height: 48,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
