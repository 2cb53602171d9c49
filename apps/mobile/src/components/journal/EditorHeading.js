import { Divider } from '../common/Divider';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';
import { formatDayLabel } from './formatDayLabel';

function Prompt({ prompt }) {
  if (!prompt) {
    return <Text color="textMuted">The prompt is on its way. You can write without it.</Text>;
  }
  return (
    <Text role="heading" variant="heading">
      {prompt}
    </Text>
  );
}

export function EditorHeading({ journalDay, mode }) {
  return (
    <Column gap="md">
      <Column gap="sm">
        <Text variant="overline" color="accentText">
          {formatDayLabel(journalDay)}
        </Text>
        {mode === 'prompt' && <Prompt prompt={journalDay.prompt} />}
      </Column>
      <Divider />
    </Column>
  );
}
