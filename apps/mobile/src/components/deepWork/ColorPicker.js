import { StyleSheet, View } from 'react-native';
import { FOCUS_AREA_COLORS } from '../../store/focusAreas';
import { radii, sizes, spacing } from '../../styles/layout';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

/** In the order of FOCUS_AREA_COLORS. */
const COLOR_NAMES = ['Amber', 'Teal', 'Blue', 'Red', 'Purple', 'Green', 'Pink', 'Brown'];

export function ColorPicker({ value, onChange }) {
  return (
    <Card role="radiogroup" aria-label="Colour" style={styles.card}>
      {FOCUS_AREA_COLORS.map((color, index) => (
        <Touchable
          key={color}
          role="radio"
          label={COLOR_NAMES[index]}
          aria-checked={color === value}
          onPress={() => onChange(color)}
          style={styles.option}
        >
          <View style={[styles.swatch, { backgroundColor: color }]}>
            {color === value && <Icon name="checkmark" color="white" size={24} />}
          </View>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: spacing.sm },
  option: { width: '25%', alignItems: 'center', paddingVertical: spacing.sm },
  swatch: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
