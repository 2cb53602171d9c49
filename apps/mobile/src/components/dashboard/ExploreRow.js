import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/layout';
import { MAX_COMPACT_FONT_SCALE } from '../../styles/typography';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const DESTINATIONS = [
  { label: 'Future Self', icon: 'sparkles-outline', screen: 'FutureSelf' },
  { label: 'Partner Map', icon: 'git-network-outline', screen: 'PartnerMap' },
  { label: 'Meet-ups', icon: 'location-outline', screen: 'Meetups' },
  { label: 'Library', icon: 'library-outline', screen: 'Library' },
];

export function ExploreRow() {
  const navigation = useNavigation();
  return (
    <Row align="stretch">
      {DESTINATIONS.map(({ label, icon, screen }) => (
        <Touchable
          key={screen}
          label={label}
          onPress={() => navigation.navigate(screen)}
          style={styles.target}
        >
          <Card style={styles.tile}>
            <IconTile icon={icon} />
            <Text variant="caption" align="center" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
              {label}
            </Text>
          </Card>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1 },
  tile: { flexGrow: 1, alignItems: 'center', paddingHorizontal: 0, paddingVertical: spacing.md },
});
