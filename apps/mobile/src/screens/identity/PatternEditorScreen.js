import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { DeletedItemState } from '../../components/identity/DeletedItemState';
import { ItemEditor } from '../../components/identity/ItemEditor';
import { PatternHabitPicker } from '../../components/identity/PatternHabitPicker';
import { ReplacementPicker } from '../../components/identity/ReplacementPicker';
import { useAccount, useAccountState } from '../../hooks/useAccount';
import { useNewItemForm } from '../../hooks/useNewItemForm';
import { useSubmit } from '../../hooks/useSubmit';
import { addReplacement, selectIdentity } from '../../store/identity';

function PatternEditor({ label, ...editorProps }) {
  const navigation = useNavigation();
  return (
    <ItemEditor
      title="Edit pattern"
      fieldProps={{ label, isProse: true, inputStyle: styles.input }}
      onDone={navigation.goBack}
      onDelete={navigation.goBack}
      {...editorProps}
    />
  );
}

function BreakingPatternEditor({ pattern }) {
  const navigation = useNavigation();
  const account = useAccount();
  const form = useNewItemForm({
    section: 'building',
    draftName: `newReplacement/${pattern.id}`,
    add: (text) => addReplacement(account, { patternId: pattern.id, text }),
  });
  const { submit: finishEditing } = useSubmit(async () => {
    if (await form.submitPendingText()) navigation.goBack();
  });

  return (
    <PatternEditor section="breaking" item={pattern} label="I’m breaking" onDone={finishEditing}>
      <ReplacementPicker pattern={pattern} form={form} />
    </PatternEditor>
  );
}

export function PatternEditorScreen({ route }) {
  const { section, patternId } = route.params;
  const pattern = useAccountState(selectIdentity)[section].find(({ id }) => id === patternId);
  if (!pattern) return <DeletedItemState noun="pattern" />;
  if (section === 'breaking') return <BreakingPatternEditor pattern={pattern} />;

  return (
    <PatternEditor section="building" item={pattern} label="I’m building">
      <PatternHabitPicker pattern={pattern} />
    </PatternEditor>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 80 },
});
