import { MAX_COMPACT_FONT_SCALE } from '../../styles/typography';
import { Column, Row } from './Stack';
import { Text } from './Text';

/** The large title of a tab. Children are its trailing controls. */
export function TabHeader({ title, subtitle, children }) {
  return (
    <Row>
      <Column isFlexible>
        <Text variant="small" color="textMuted">
          {subtitle}
        </Text>
        <Text role="heading" variant="title" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {title}
        </Text>
      </Column>
      {children}
    </Row>
  );
}
