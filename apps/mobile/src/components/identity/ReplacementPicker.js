import { useAccount, useAccountState } from '../../hooks/useAccount';
import { selectIdentity, updateItem } from '../../store/identity';
import { ListCard } from '../common/ListCard';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';
import { ChoiceRow } from './ChoiceRow';
import { NewItemField } from './NewItemField';
import { PatternIcon } from './PatternIcon';

/** Chooses the building pattern that replaces the breaking `pattern`. `form` adds a new one. */
export function ReplacementPicker({ pattern, form }) {
  const account = useAccount();
  const { building } = useAccountState(selectIdentity);

  function toggleReplacement(id) {
    const fields = { replacementId: id === pattern.replacementId ? null : id };
    updateItem(account, { section: 'breaking', itemId: pattern.id, fields });
  }

  return (
    <>
      <Column gap="xs">
        <Text role="heading" variant="section">
          Replace it with
        </Text>
        <Text variant="small" color="textMuted">
          A pattern is easier to swap than to stop. What will you do in that moment instead?
        </Text>
      </Column>
      {building.length > 0 && (
        <ListCard>
          {building.map(({ id, text }) => (
            <ChoiceRow
              key={id}
              leading={<PatternIcon section="building" />}
              title={text}
              isChecked={id === pattern.replacementId}
              onPress={() => toggleReplacement(id)}
            />
          ))}
        </ListCard>
      )}
      <NewItemField form={form} />
    </>
  );
}
