import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useTheme } from '../../styles/theme';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';
import { INSIGHT_CONTENT } from './insightContent';
import { LinePlot } from './Plots';

const ARTWORK_FRACTIONS = [0.12, 0.3, 0.22, 0.46, 0.52, 0.42, 0.7, 0.66, 0.94];

/** What a free member sees in place of Insights. */
export function InsightsLock() {
  const navigation = useNavigation();
  const { colors } = useTheme();

  return (
    <Screen
      header={<ScreenHeader title="Insights" />}
      footer={<Button label="See Premium" onPress={() => navigation.navigate('Upgrade')} />}
    >
      <Card variant="hero">
        <Row gap="xs">
          <Icon name="lock-closed" color="accent" size={13} />
          <Text variant="overline" color="accent">
            Part of Premium
          </Text>
        </Row>
        <Text role="heading" variant="title" color="onHero">
          See what your days add up to
        </Text>
        <View aria-hidden>
          <LinePlot
            fractions={ARTWORK_FRACTIONS}
            color={colors.accent}
            gridColor={colors.heroOverlay}
          />
        </View>
        <Text variant="small" color="onHeroMuted">
          Insights reads everything you’ve logged, right back to your first day.
        </Text>
      </Card>
      <ListCard>
        {Object.values(INSIGHT_CONTENT).map(({ title, icon, question }) => (
          <ListRow key={title} icon={icon} title={title} subtitle={question} />
        ))}
      </ListCard>
    </Screen>
  );
}
