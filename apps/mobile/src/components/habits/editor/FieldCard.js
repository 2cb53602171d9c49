import { Card } from '../../common/Card';
import { Column } from '../../common/Stack';
import { Text } from '../../common/Text';

export function FieldCard({ title, caption, children }) {
  return (
    <Card>
      <Column>
        <Text role="heading" variant="bodyStrong">
          {title}
        </Text>
        {Boolean(caption) && (
          <Text variant="caption" color="textMuted">
            {caption}
          </Text>
        )}
      </Column>
      {children}
    </Card>
  );
}
