import { View } from 'react-native';
import { radii, roundCorners, spacing } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../styles/typography';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { CheckMark } from '../habits/CheckMark';
import { AppearancePreview } from './AppearancePreview';

export function AppearanceOption({ appearance, label, isSelected, onPress }) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.option}
    >
      <View style={[styles.frame, isSelected && styles.selectedFrame]}>
        <View style={styles.preview}>
          <AppearancePreview appearance={appearance} />
        </View>
      </View>
      <Text variant="smallStrong" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {label}
      </Text>
      <CheckMark isChecked={isSelected} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: { flex: 1, alignItems: 'center', gap: spacing.sm },
  frame: {
    ...roundCorners(radii.card),
    alignSelf: 'stretch',
    padding: 2,
    borderWidth: 2,
    borderColor: colors.border,
  },
  selectedFrame: { borderColor: colors.accentStrong },
  preview: { aspectRatio: 100 / 160 },
}));
