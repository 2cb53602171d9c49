import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../styles/layout';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

function LegalLink({ label, screenName }) {
  const navigation = useNavigation();
  return (
    <Touchable
      role="link"
      label={label}
      onPress={() => navigation.navigate(screenName)}
      style={styles.link}
    >
      <Text variant="caption" style={styles.linkText}>
        {label}
      </Text>
    </Touchable>
  );
}

export function LegalLinks() {
  return (
    <Column align="center">
      <Text variant="caption" color="textMuted" align="center">
        Free to join. By continuing you accept the
      </Text>
      <Row justify="center" isWrapping style={styles.links}>
        <LegalLink label="Terms" screenName="Terms" />
        <Text variant="caption" color="textMuted">
          and
        </Text>
        <LegalLink label="Privacy Policy" screenName="Privacy" />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  // The margin lets full-size touch targets read as the second line of the sentence.
  links: { gap: 0, marginVertical: -spacing.md },
  link: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.xs },
  linkText: { textDecorationLine: 'underline' },
});
