import { Chip, ChipGroup } from '../common/Chip';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';

const STARTERS = [
  { label: 'A win', icon: 'trophy-outline', text: 'A win this week: ' },
  { label: 'A setback', icon: 'refresh-outline', text: 'I’m finding it hard to ' },
  { label: 'A promise', icon: 'flag-outline', text: 'Hold me to this: ' },
  { label: 'A question', icon: 'help-circle-outline', text: 'How do you ' },
];

export function PostStarters({ onSelect }) {
  return (
    <Column gap="xs">
      <Text variant="small" color="textMuted">
        Need a starting point?
      </Text>
      <ChipGroup>
        {STARTERS.map(({ label, icon, text }) => (
          <Chip key={label} label={label} icon={icon} onPress={() => onSelect(text)} />
        ))}
      </ChipGroup>
    </Column>
  );
}
