import { isBlank } from '@daystone/domain/text';
import { useServices } from '../../hooks/useServices';
import { Chip, ChipGroup } from '../common/Chip';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';

const SUGGESTIONS = [
  'Get fit',
  'Launch my business',
  'Be a better father',
  'Quit drinking',
  'Clear my debt',
];

export function IntentionSuggestions({ intention, onSelect }) {
  const { snackbar } = useServices();

  function applySuggestion(suggestion) {
    onSelect(suggestion);
    if (isBlank(intention) || SUGGESTIONS.includes(intention)) return;
    snackbar.show({
      text: 'Your own words were replaced.',
      action: { label: 'Undo', onPress: () => onSelect(intention) },
    });
  }

  return (
    <Column gap="sm">
      <Text variant="small" color="textMuted">
        Need a starting point?
      </Text>
      <ChipGroup>
        {SUGGESTIONS.map((suggestion) => (
          <Chip
            key={suggestion}
            label={suggestion}
            isSelected={suggestion === intention}
            onPress={() => applySuggestion(suggestion)}
          />
        ))}
      </ChipGroup>
    </Column>
  );
}
