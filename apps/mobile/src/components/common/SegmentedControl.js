import { View } from 'react-native';
import { radii, roundCorners, sizes, spacing } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../styles/typography';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `options` are `{ value, label }`. */
export function SegmentedControl({ options, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="smallStrong"
                color={isSelected ? 'text' : 'textMuted'}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { ...roundCorners(radii.control), flexDirection: 'row', backgroundColor: colors.track },
  target: { flex: 1, height: sizes.touchTarget, padding: spacing.xs },
  segment: {
    ...roundCorners(radii.control - spacing.xs),
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selected: { backgroundColor: colors.surfaceSelected },
}));
