import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/layout';
import { MAX_COMPACT_FONT_SCALE } from '../../styles/typography';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';

/** The question that opens a step of sign-in or onboarding. Children are its explanation. */
export function StepHeading({ overline, title, children }) {
  return (
    <Column gap="sm" style={styles.heading}>
      <Text variant="overline" color="accentText">
        {overline}
      </Text>
      <Text role="heading" variant="display" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {title}
      </Text>
      <Text color="textMuted" style={styles.explanation}>
        {children}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: spacing.sm },
  explanation: { marginTop: spacing.xs },
});
