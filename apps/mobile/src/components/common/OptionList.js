import { Icon } from './Icon';
import { ListCard } from './ListCard';
import { ListRow } from './ListRow';

const SELECTED_ICON = <Icon name="checkmark-circle" color="accentText" size={24} />;
const UNSELECTED_ICON = <Icon name="ellipse-outline" color="controlOutline" size={24} />;

/** A card of radio rows. `options` are `{ value, title, subtitle? }`. */
export function OptionList({ options, value, onSelect }) {
  return (
    <ListCard>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <ListRow
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            title={option.title}
            subtitle={option.subtitle}
            trailing={isSelected ? SELECTED_ICON : UNSELECTED_ICON}
            onPress={() => onSelect(option.value)}
          />
        );
      })}
    </ListCard>
  );
}
