import { formatDate } from '../../utils/formatDates';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { ContactCard } from '../profile/ContactCard';

function LegalSection({ icon, title, paragraphs }) {
  return (
    <Card>
      <Column gap="md">
        <Row gap="md">
          <IconTile icon={icon} />
          <Column isFlexible>
            <Text role="heading" variant="section">
              {title}
            </Text>
          </Column>
        </Row>
        {paragraphs.map((paragraph) => (
          <Text key={paragraph} variant="small" color="textMuted">
            {paragraph}
          </Text>
        ))}
      </Column>
    </Card>
  );
}

export function LegalDocument({ title, summary, revisionDate, sections }) {
  return (
    <Screen header={<ScreenHeader title={title} isModal />}>
      <Card variant="hero">
        <Text variant="overline" color="accent">
          In short
        </Text>
        <Text variant="prose" color="onHero">
          {summary}
        </Text>
        <Text variant="caption" color="onHeroMuted">
          Updated {formatDate(revisionDate, 'shortWithYear')}
        </Text>
      </Card>
      {sections.map((section) => (
        <LegalSection key={section.title} {...section} />
      ))}
      <ContactCard />
    </Screen>
  );
}
