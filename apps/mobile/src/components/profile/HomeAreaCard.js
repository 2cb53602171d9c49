import { findNearestCity } from '@daystone/domain/cities';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { spacing } from '../../styles/layout';
import { useTheme } from '../../styles/theme';
import { formatCityRegion, loadCityTable } from '../cities/cityTable';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';

function RangeArtwork() {
  const { colors } = useTheme();
  return (
    <Svg width={72} height={72} viewBox="0 0 72 72" aria-hidden>
      <Circle cx={36} cy={36} r={36} fill={colors.accent} opacity={0.1} />
      <Circle cx={36} cy={36} r={25} fill={colors.accent} opacity={0.14} />
      <Circle cx={36} cy={36} r={14} fill={colors.accent} opacity={0.22} />
      <Circle cx={36} cy={36} r={6} fill={colors.accent} />
      <Circle cx={54} cy={19} r={2.5} fill={colors.onHero} />
      <Circle cx={13} cy={45} r={2.5} fill={colors.onHero} opacity={0.8} />
      <Circle cx={49} cy={63} r={2} fill={colors.onHero} opacity={0.6} />
    </Svg>
  );
}

/** Only the city's name is stored, so the region that tells namesakes apart is looked up. */
function describeRegion({ homeLat, homeLng }) {
  return formatCityRegion(findNearestCity(loadCityTable(), { lat: homeLat, lng: homeLng }));
}

export function HomeAreaCard({ homeArea, onRemove }) {
  return (
    <Card variant="hero">
      <Row gap="base">
        <RangeArtwork />
        <Column gap="xs" isFlexible aria-live="polite">
          <Text variant="heading" color="onHero">
            {homeArea ? homeArea.city : 'No home area'}
          </Text>
          <Text variant="small" color="onHeroMuted">
            {homeArea ? describeRegion(homeArea) : 'Choose your nearest town.'}
          </Text>
        </Column>
        {homeArea && (
          <IconButton
            label="Remove home area"
            icon="close"
            color="onHeroMuted"
            onPress={onRemove}
            style={styles.removeButton}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  removeButton: { marginHorizontal: -spacing.sm },
});
