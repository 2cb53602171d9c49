import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/layout';
import { MAX_COMPACT_FONT_SCALE } from '../../styles/typography';
import { formatNumber } from '../../utils/formatNumbers';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { MemberAvatar } from './MemberAvatar';

/** An unranked `entry` has neither `rank` nor `xp`. */
export function LeaderboardRow({
  entry,
  label,
  title,
  subtitle,
  trailing,
  isOnAccent = false,
  onPress,
}) {
  const { rank, userId, displayName, xp } = entry;
  const color = isOnAccent ? 'onAccent' : 'text';
  const mutedColor = isOnAccent ? 'onAccentMuted' : 'textMuted';
  const figureProps = {
    variant: 'smallStrong',
    isTabular: true,
    maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE,
  };

  return (
    <Touchable label={label} onPress={() => onPress(entry)} style={styles.row}>
      <Text {...figureProps} color={mutedColor} style={styles.rank}>
        {rank ? formatNumber(rank) : '–'}
      </Text>
      <MemberAvatar member={{ id: userId, displayName }} size={36} />
      <Column isFlexible>
        <Text variant="bodyMedium" color={color} numberOfLines={2}>
          {title}
        </Text>
        {subtitle && (
          <Text variant="caption" color={mutedColor} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {subtitle}
          </Text>
        )}
      </Column>
      {xp > 0 && (
        <Text {...figureProps} color={color}>
          {formatNumber(xp)} XP
        </Text>
      )}
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  rank: { minWidth: spacing.lg },
});
