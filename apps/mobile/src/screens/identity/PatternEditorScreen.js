import { StyleSheet } from 'react-native';
import { DeletedItemState } from '../../components/identity/DeletedItemState';
import { ItemEditor } from '../../components/identity/ItemEditor';
import { PatternHabitPicker } from '../../components/identity/PatternHabitPicker';
import { ReplacementPicker } from '../../components/identity/ReplacementPicker';
import { useAccountState } from '../../hooks/useAccount';
import { selectIdentity } from '../../store/identity';

export function PatternEditorScreen({ navigation, route }) {
  const { section, patternId } = route.params;
  const pattern = useAccountState(selectIdentity)[section].find(({ id }) => id === patternId);
  if (!pattern) return <DeletedItemState noun="pattern" />;

  const isBreaking = section === 'breaking';
  const label = isBreaking ? 'I’m breaking' : 'I’m building';
  const LinkPicker = isBreaking ? ReplacementPicker : PatternHabitPicker;

  return (
    <ItemEditor
      section={section}
      item={pattern}
      title="Edit pattern"
      fieldProps={{ label, isProse: true, inputStyle: styles.input }}
      onDelete={navigation.goBack}
    >
      <LinkPicker pattern={pattern} />
    </ItemEditor>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 80 },
});
