import { Card } from '../common/Card';
import { Logo } from '../common/Logo';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';

export function FutureSelfHero({ overline, title, message }) {
  return (
    <Card variant="hero">
      <Row>
        <Column gap="xs" isFlexible>
          <Text variant="overline" color="accent">
            {overline}
          </Text>
          <Text role="heading" variant="title" color="onHero">
            {title}
          </Text>
        </Column>
        <Logo size={56} color="onHero" />
      </Row>
      <Text variant="small" color="onHeroMuted">
        {message}
      </Text>
    </Card>
  );
}
