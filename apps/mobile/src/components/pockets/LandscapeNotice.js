import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/layout';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { LandscapeHero } from '../meetups/LandscapeHero';

/** An illustrated message. `action` holds Button props. */
export function LandscapeNotice({ overline, title, message, action }) {
  return (
    <LandscapeHero seed={title} overline={overline} title={title} isCompact>
      <Text color="onHeroMuted">{message}</Text>
      <Button {...action} style={styles.button} />
    </LandscapeHero>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.md },
});
