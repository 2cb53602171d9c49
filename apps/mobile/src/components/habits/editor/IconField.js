import { View } from 'react-native';
import { roundCorners, sizes, spacing } from '../../../styles/layout';
import { createThemedStyles } from '../../../styles/theme';
import { Icon } from '../../common/Icon';
import { Touchable } from '../../common/Touchable';
import { getHabitIcon } from '../habitDisplay';
import { FieldCard } from './FieldCard';

const ICON_OPTIONS = [
  { icon: null, label: 'Tick' },
  { icon: 'barbell', label: 'Barbell' },
  { icon: 'walk', label: 'Walker' },
  { icon: 'bicycle', label: 'Bicycle' },
  { icon: 'water', label: 'Water' },
  { icon: 'restaurant', label: 'Cutlery' },
  { icon: 'sunny', label: 'Sun' },
  { icon: 'moon', label: 'Moon' },
  { icon: 'bed', label: 'Bed' },
  { icon: 'leaf', label: 'Leaf' },
  { icon: 'book', label: 'Book' },
  { icon: 'pencil', label: 'Pencil' },
  { icon: 'list', label: 'List' },
  { icon: 'briefcase', label: 'Briefcase' },
  { icon: 'wallet', label: 'Wallet' },
  { icon: 'musical-notes', label: 'Music' },
  { icon: 'call', label: 'Telephone' },
  { icon: 'heart', label: 'Heart' },
];

export function IconField({ icon, onChange }) {
  const styles = useStyles();
  return (
    <FieldCard title="Icon">
      <View role="radiogroup" aria-label="Icon" style={styles.grid}>
        {ICON_OPTIONS.map((option) => {
          const isSelected = option.icon === icon;
          return (
            <Touchable
              key={option.label}
              role="radio"
              label={`${option.label} icon`}
              aria-checked={isSelected}
              onPress={() => onChange(option.icon)}
              style={styles.target}
            >
              <View style={[styles.tile, isSelected && styles.selected]}>
                <Icon
                  name={getHabitIcon(option)}
                  color={isSelected ? 'background' : 'accentText'}
                  size={22}
                />
              </View>
            </Touchable>
          );
        })}
      </View>
    </FieldCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  // Six columns: a seventh does not fit, and the six grow to fill the row.
  target: { flexBasis: '15%', flexGrow: 1, padding: spacing.xs },
  tile: {
    ...roundCorners(12),
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceMuted,
  },
  selected: { backgroundColor: colors.text },
}));
