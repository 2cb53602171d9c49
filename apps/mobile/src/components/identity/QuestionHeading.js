import { Column } from '../common/Stack';
import { Text } from '../common/Text';

export function QuestionHeading({ question, hint }) {
  return (
    <Column gap="sm" aria-live="polite">
      <Text role="heading" variant="title">
        {question}
      </Text>
      <Text color="textMuted">{hint}</Text>
    </Column>
  );
}
