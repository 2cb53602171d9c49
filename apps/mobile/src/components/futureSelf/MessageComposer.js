import { TEXT_LIMITS } from '@daystone/domain/limits';
import { validateText } from '@daystone/domain/text';
import { useState } from 'react';
import { useAutosave } from '../../hooks/useAutosave';
import { useLocalValue } from '../../hooks/useLocalValue';
import { MessageField } from '../common/MessageField';
import { Text } from '../common/Text';

const LIMIT = TEXT_LIMITS.futureSelfMessage;
const DRAFT_SAVE_INTERVAL_MS = 3000;

export function MessageComposer({ caption, canSend, isReplying, onSend, onStop }) {
  const [savedDraft, saveDraft] = useLocalValue('futureSelf/draft', '');
  const { scheduleSave, flush } = useAutosave(saveDraft, DRAFT_SAVE_INTERVAL_MS);
  const [text, setText] = useState(savedDraft);

  function changeText(nextText) {
    setText(nextText);
    scheduleSave(nextText || null);
  }

  function sendText() {
    onSend(text);
    changeText('');
    flush();
  }

  const sendAction = {
    label: 'Send',
    icon: 'arrow-up',
    isDisabled: !canSend || validateText(text, LIMIT) !== null,
    onPress: sendText,
  };

  return (
    <>
      <MessageField
        label="Message"
        placeholder="Ask your future self"
        value={text}
        limit={LIMIT}
        onChangeText={changeText}
        action={isReplying ? { label: 'Stop', icon: 'stop', onPress: onStop } : sendAction}
      />
      <Text variant="caption" color="textMuted" align="center">
        {caption}
      </Text>
    </>
  );
}
