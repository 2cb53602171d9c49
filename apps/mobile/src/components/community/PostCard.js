import { StyleSheet } from 'react-native';
import { useOpenPost } from '../../hooks/usePosts';
import { spacing } from '../../styles/layout';
import { Card } from '../common/Card';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { ContentHeader } from './ContentHeader';
import { PostPhoto } from './Photo';
import { PostReactions } from './PostReactions';

const PREVIEW_LINE_COUNT = 7;
const MAX_UNSHORTENED_LENGTH = 400;

function PostFrame({ post, onPressComments, children }) {
  return (
    <Card role="article" style={styles.card}>
      <ContentHeader content={post} contentType="post" />
      {children}
      <PostReactions post={post} onPressComments={onPressComments} />
    </Card>
  );
}

/** A post in a feed. It shortens a long text and opens the post's screen. */
export function FeedPostCard({ post }) {
  const openPost = useOpenPost();
  const { body, image } = post;
  const isShortened =
    body.length > MAX_UNSHORTENED_LENGTH || body.split('\n').length > PREVIEW_LINE_COUNT;

  return (
    <PostFrame post={post} onPressComments={() => openPost(post)}>
      <Touchable
        label={image ? `${body} With a photo.` : body}
        onPress={() => openPost(post)}
        style={styles.content}
      >
        <Column gap="xs">
          <Text numberOfLines={isShortened ? PREVIEW_LINE_COUNT : undefined}>{body}</Text>
          {isShortened && (
            <Text variant="smallStrong" color="accentText">
              Read more
            </Text>
          )}
        </Column>
        {image && <PostPhoto image={image} />}
      </Touchable>
    </PostFrame>
  );
}

export function FullPostCard({ post, onPressComments }) {
  return (
    <PostFrame post={post} onPressComments={onPressComments}>
      <Column style={styles.content}>
        <Text selectable>{post.body}</Text>
        {post.image && <PostPhoto image={post.image} isCropped={false} />}
      </Column>
    </PostFrame>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  content: { gap: spacing.md },
});
