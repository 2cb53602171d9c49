import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

/** Shows an error beside the field or button that it concerns. Renders nothing without `message`. */
export function FieldError({ message }) {
  if (!message) return null;
  return (
    <Row gap="xs" align="flex-start" role="alert" aria-live="polite" accessible>
      <Icon name="alert-circle" color="error" size={18} />
      <Text variant="small" color="error" style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  message: { flexShrink: 1 },
});
