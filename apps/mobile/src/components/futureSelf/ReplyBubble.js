import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../styles/layout';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { ReplyActivity } from './ReplyActivity';
import { SourceList } from './SourceList';

function ReplyNote({ icon, text }) {
  return (
    <Row gap="xs">
      <Icon name={icon} color="textMuted" size={15} />
      <Text variant="caption" color="textMuted">
        {text}
      </Text>
    </Row>
  );
}

/** `exchange.phase` is set while the reply is in progress. */
export function ReplyBubble({ exchange: { reply, sources = [], isStopped, phase }, onReport }) {
  const hasSources = sources.length > 0;
  return (
    <View style={styles.row}>
      <Card style={[styles.bubble, hasSources && styles.fullWidth]}>
        {hasSources && <ReplyNote icon="globe-outline" text="Searched the web" />}
        {reply !== '' && (
          <Text variant="prose" selectable>
            {reply.trim()}
          </Text>
        )}
        <ReplyActivity phase={phase} />
        <SourceList sources={sources} />
        {isStopped && <ReplyNote icon="stop-circle-outline" text="Stopped" />}
      </Card>
      {phase ? (
        <View style={styles.reportButton} />
      ) : (
        <Touchable label="Report this reply" onPress={onReport} style={styles.reportButton}>
          <Icon name="flag-outline" color="controlOutline" size={16} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The report button reaches into the gutter, so that the bubble keeps its width.
  row: { flexDirection: 'row', alignItems: 'flex-end', paddingLeft: spacing.base },
  bubble: { flexShrink: 1, borderBottomLeftRadius: 6 },
  fullWidth: { flexGrow: 1 },
  reportButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
