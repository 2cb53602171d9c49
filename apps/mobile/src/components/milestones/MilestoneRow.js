import { View } from 'react-native';
import { radii, sizes, spacing } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theme';
import { formatCount } from '../../utils/formatNumbers';
import { Icon } from '../common/Icon';
import { ProgressBar } from '../common/ProgressBar';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';

const KINDS = {
  streak: { icon: 'flame', unitForms: ['day'], formatTitle: (target) => `${target}-day streak` },
  perfectWeek: { icon: 'star', unitForms: ['day'], formatTitle: () => 'A perfect week' },
  level: { icon: 'trophy', unitForms: ['XP', 'XP'], formatTitle: (target) => `Level ${target}` },
  chapters: {
    icon: 'book',
    unitForms: ['chapter'],
    formatTitle: (target) => formatCount(target, 'full chapter'),
  },
};

export function MilestoneRow({ milestone: { kind, target, isReached, remaining, fraction } }) {
  const styles = useStyles();
  const { icon, unitForms, formatTitle } = KINDS[kind];
  const title = formatTitle(target);
  const status = isReached ? 'Reached' : `${formatCount(remaining, ...unitForms)} to go`;

  return (
    <Row gap="md" accessible aria-label={`${title}: ${status}`} style={styles.row}>
      <View style={[styles.iconCircle, isReached && styles.reached]}>
        <Icon
          name={isReached ? icon : `${icon}-outline`}
          color={isReached ? 'onAccent' : 'textMuted'}
        />
      </View>
      <Column gap="sm" isFlexible>
        <Row justify="space-between" isWrapping>
          <Text variant="bodyMedium">{title}</Text>
          <Text variant="caption" color={isReached ? 'success' : 'textMuted'}>
            {status}
          </Text>
        </Row>
        {!isReached && <ProgressBar label={title} fraction={fraction} />}
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingVertical: spacing.md },
  iconCircle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceMuted,
  },
  reached: { backgroundColor: colors.accent },
}));
