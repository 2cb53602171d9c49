import { IconTile } from '../common/IconTile';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';

const BENEFITS = [
  {
    icon: 'sparkles-outline',
    title: 'Future Self',
    detail: 'Knows your habits, journal and goals',
  },
  { icon: 'library-outline', title: 'The full library', detail: 'Every book and resource' },
  { icon: 'analytics-outline', title: 'Deeper analytics', detail: 'Whole chapters, side by side' },
];

export function PremiumBenefits({ gap, style }) {
  return (
    <Column gap={gap} style={style}>
      {BENEFITS.map(({ icon, title, detail }) => (
        <Row key={title} gap="md" accessible>
          <IconTile icon={icon} />
          <Column isFlexible>
            <Text variant="bodyMedium">{title}</Text>
            <Text variant="caption" color="textMuted">
              {detail}
            </Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}
