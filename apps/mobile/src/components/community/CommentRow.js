import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/layout';
import { Text } from '../common/Text';
import { ContentHeader } from './ContentHeader';

const AVATAR_SIZE = 32;

export function CommentRow({ comment }) {
  return (
    <View style={styles.row}>
      <ContentHeader content={comment} contentType="comment" avatarSize={AVATAR_SIZE} />
      <Text selectable style={styles.body}>
        {comment.body}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.sm, paddingBottom: spacing.md },
  body: { marginLeft: AVATAR_SIZE + spacing.md },
});
