import { MAX_COMPACT_FONT_SCALE } from '../../styles/typography';
import { Column, Row } from './Stack';
import { Text } from './Text';

/** Figures side by side. `stats` are `{ value, label }` with formatted values. */
export function StatRow({ stats, isOnHero = false }) {
  return (
    <Row align="flex-start">
      {stats.map(({ value, label }) => (
        <Column key={label} isFlexible accessible aria-label={`${value} ${label}`}>
          <Text
            variant="heading"
            color={isOnHero ? 'onHero' : 'text'}
            align="center"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {value}
          </Text>
          <Text variant="caption" color={isOnHero ? 'onHeroMuted' : 'textMuted'} align="center">
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}
