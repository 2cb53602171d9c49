import { IKIGAI_CIRCLE_FIELDS } from '@daystone/domain/identity';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../../styles/layout';
import { fonts } from '../../styles/typography';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { IKIGAI_CONTENT } from './ikigaiContent';

const DOT_SIZE = 10;

/** Lists the answers of the four circles. `onSelect` receives the field of a tapped answer. */
export function IkigaiAnswers({ ikigai, onSelect }) {
  return (
    <View>
      {IKIGAI_CIRCLE_FIELDS.map((field) => {
        const { title, color } = IKIGAI_CONTENT[field];
        const answer = ikigai[field].trim();
        const text = answer || 'Not answered yet';
        return (
          <Touchable
            key={field}
            label={`${title}: ${text}`}
            onPress={() => onSelect(field)}
            style={styles.row}
          >
            <Row>
              <View style={[styles.dot, { backgroundColor: color }]} />
              <Text variant="captionStrong" color="textMuted">
                {title}
              </Text>
            </Row>
            <Text color={answer ? 'text' : 'textMuted'} style={styles.answer}>
              {text}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, paddingVertical: spacing.sm, gap: 2 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.pill },
  answer: { paddingLeft: DOT_SIZE + spacing.sm, fontFamily: fonts.serif },
});
