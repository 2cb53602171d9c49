import { useRef } from 'react';
import { ListCard } from './ListCard';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { Text } from './Text';

/**
 * A menu. `actions` are ListRow props (`title`, `icon`, `onPress`…); falsy entries are skipped. The
 * chosen action runs after the sheet has gone, so keep the sheet mounted and toggle `isVisible`.
 */
export function ActionSheet({ title, message, actions, isVisible, onClose }) {
  const chosenActionRef = useRef(null);

  function chooseAction(action) {
    chosenActionRef.current = action;
    onClose();
  }

  function runChosenAction() {
    const action = chosenActionRef.current;
    chosenActionRef.current = null;
    action?.onPress();
  }

  return (
    <Sheet title={title} isVisible={isVisible} onClose={onClose} onDismissed={runChosenAction}>
      {Boolean(message) && <Text color="textMuted">{message}</Text>}
      <ListCard>
        {actions.filter(Boolean).map((action, index) => (
          <ListRow key={index} trailing={null} {...action} onPress={() => chooseAction(action)} />
        ))}
      </ListCard>
    </Sheet>
  );
}
