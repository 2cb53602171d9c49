import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/layout';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';

export function HelpEntry({ question, answer }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <ListRow
        title={question}
        aria-expanded={isExpanded}
        trailing={<Icon name={isExpanded ? 'remove' : 'add'} color="accentText" />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Text variant="small" color="textMuted" style={styles.answer}>
          {answer}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  answer: { marginTop: -spacing.sm, paddingBottom: spacing.base },
});
