import { findItemByText, getItemText } from '@daystone/domain/identityLists';
import { useAccount, useAccountState } from '../../hooks/useAccount';
import { useLocalValue } from '../../hooks/useLocalValue';
import { useNewItemForm } from '../../hooks/useNewItemForm';
import { useRemoveIdentityItem } from '../../hooks/useRemoveIdentityItem';
import { useSubmit } from '../../hooks/useSubmit';
import {
  addItem,
  getSectionDraftName,
  reorderItems,
  saveSection,
  selectIdentity,
} from '../../store/identity';
import { Button } from '../common/Button';
import { Chip, ChipGroup } from '../common/Chip';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { Screen } from '../common/Screen';
import { SortableList } from '../common/SortableList';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { DraftNotice } from './DraftNotice';
import { LIST_CONTENT } from './listContent';
import { NewItemField } from './NewItemField';
import { QuestionHeading } from './QuestionHeading';

function RejectedListNotice({ section }) {
  const account = useAccount();
  const [draft, setDraft] = useLocalValue(getSectionDraftName(section));
  if (!draft) return null;

  async function saveDraft() {
    if (await saveSection(account, draft)) setDraft(null);
  }

  const listText = draft.value.map(getItemText).join(', ') || 'an empty list';
  return (
    <DraftNotice
      message={`This version wasn’t saved: ${listText}.`}
      onSave={saveDraft}
      onDiscard={() => setDraft(null)}
    />
  );
}

function Suggestions({ section, items, onAdd }) {
  const suggestions = LIST_CONTENT[section].suggestions.filter(
    (text) => !findItemByText(items, text),
  );
  if (suggestions.length === 0) return null;

  return (
    <Column gap="xs">
      <Text variant="overline" color="textMuted">
        Ideas
      </Text>
      <ChipGroup>
        {suggestions.map((text) => (
          <Chip
            key={text}
            label={text}
            accessibilityLabel={`Add ${text}`}
            icon="add"
            onPress={() => onAdd(text)}
          />
        ))}
      </ChipGroup>
    </Column>
  );
}

/** The screen that adds, reorders and deletes the items of the identity list `section`. */
export function ListEditor({ section, header, getSubtitle, onEditItem, finishLabel, onFinish }) {
  const account = useAccount();
  const items = useAccountState(selectIdentity)[section];
  const removeWithUndo = useRemoveIdentityItem(section);
  const add = (text) => addItem(account, { section, text });
  const form = useNewItemForm({ section, draftName: `newIdentityItem/${section}`, add });
  const { question, explanation } = LIST_CONTENT[section];

  const { submit: finishEditing } = useSubmit(async () => {
    if (await form.submitPendingText()) onFinish();
  });

  function saveOrder(orderedItems) {
    reorderItems(account, { section, orderedIds: orderedItems.map(({ id }) => id) });
  }

  function renderItem(item) {
    const text = getItemText(item);
    return (
      <Row gap="xs">
        <Column isFlexible>
          <ListRow
            title={text}
            subtitle={getSubtitle(item)}
            label={`Edit ${text}`}
            trailing={null}
            onPress={() => onEditItem(item)}
          />
        </Column>
        <IconButton
          label={`Delete ${text}`}
          icon="close-circle-outline"
          color="textMuted"
          onPress={() => removeWithUndo(item)}
        />
      </Row>
    );
  }

  return (
    <Screen
      header={header}
      footer={<Button label={finishLabel} onPress={finishEditing} />}
      isScrollable={false}
    >
      <SortableList
        items={items}
        getLabel={getItemText}
        renderItem={renderItem}
        onReorder={saveOrder}
        header={
          <>
            <QuestionHeading question={question} hint={explanation} />
            <RejectedListNotice section={section} />
            <NewItemField form={form} />
          </>
        }
        footer={
          <>
            {items.length > 0 && (
              <Text variant="caption" color="textMuted" align="center">
                Tap one to edit it. Drag its handle to reorder.
              </Text>
            )}
            {!form.isFull && <Suggestions section={section} items={items} onAdd={add} />}
          </>
        }
      />
    </Screen>
  );
}
