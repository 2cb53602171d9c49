import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../hooks/useAccount';
import { radii, spacing } from '../../styles/layout';
import { useTheme } from '../../styles/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../styles/typography';
import { formatNumber } from '../../utils/formatNumbers';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { Gradient } from '../common/Gradient';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { formatEntryLabel } from './formatRank';

const STEPS = [
  { rank: 2, height: 48, avatarSize: 46 },
  { rank: 1, height: 68, avatarSize: 56 },
  { rank: 3, height: 38, avatarSize: 46 },
];

export const PODIUM_SIZE = STEPS.length;

function PodiumText(textProps) {
  return <Text align="center" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} {...textProps} />;
}

function PodiumEntry({ entry, avatarSize, onPress }) {
  const { userId } = useAccount();
  return (
    <Touchable label={formatEntryLabel(entry)} onPress={() => onPress(entry)} style={styles.entry}>
      <Avatar name={entry.displayName} userId={entry.userId} size={avatarSize} />
      <PodiumText variant="smallStrong" color="onHero" numberOfLines={1} style={styles.name}>
        {entry.userId === userId ? 'You' : entry.displayName}
      </PodiumText>
      <PodiumText variant="caption" color="onHeroMuted">
        {formatNumber(entry.xp)} XP
      </PodiumText>
    </Touchable>
  );
}

function PodiumStep({ rank, height }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.step, { height, backgroundColor: colors.heroOverlay }]}>
      {rank === 1 && <Gradient variant="accent" style={StyleSheet.absoluteFill} />}
      <PodiumText variant="heading" color={rank === 1 ? 'onAccent' : 'onHero'}>
        {rank}
      </PodiumText>
    </View>
  );
}

export function Podium({ entries, onPressEntry }) {
  return (
    <Card variant="hero" style={styles.podium}>
      {STEPS.map(({ rank, height, avatarSize }) => (
        <Column key={rank} isFlexible>
          {rank <= entries.length && (
            <PodiumEntry entry={entries[rank - 1]} avatarSize={avatarSize} onPress={onPressEntry} />
          )}
          <PodiumStep rank={rank} height={height} />
        </Column>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  podium: { flexDirection: 'row', alignItems: 'flex-end', paddingBottom: 0 },
  entry: { alignItems: 'center', paddingBottom: spacing.xs },
  name: { alignSelf: 'stretch', marginTop: spacing.xs },
  step: {
    borderTopLeftRadius: radii.control,
    borderTopRightRadius: radii.control,
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
