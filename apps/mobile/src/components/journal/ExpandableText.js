import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { fonts } from '../../styles/typography';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';
import { TextButton } from '../common/TextButton';

const COLLAPSED_LINE_COUNT = 5;
const MAX_UNCOLLAPSED_LENGTH = 300;

/** The user's writing. A long `text` starts collapsed. */
export function ExpandableText({ text }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong =
    text.length > MAX_UNCOLLAPSED_LENGTH || text.split('\n').length > COLLAPSED_LINE_COUNT;

  return (
    <Column>
      <Text
        numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
        style={styles.text}
      >
        {text}
      </Text>
      {isLong && (
        <TextButton
          isCompact
          label={isExpanded ? 'Show less' : 'Read all'}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  text: { fontFamily: fonts.serif, lineHeight: 24 },
  toggle: { alignSelf: 'flex-start' },
});
