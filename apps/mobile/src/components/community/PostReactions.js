import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePostLike } from '../../hooks/usePosts';
import { useServices } from '../../hooks/useServices';
import { durationsMs, sizes, spacing } from '../../styles/layout';
import { formatCount, formatNumber } from '../../utils/formatNumbers';
import { Icon } from '../common/Icon';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const ICON_SIZE = 21;
const LIKED_PEAK_SCALE = 1.35;

function LikeButton({ post }) {
  const { haptics } = useServices();
  const isOnline = useIsOnline();
  const { isLiked, likeCount, toggleLike } = usePostLike(post);
  const scale = useSharedValue(1);
  const iconStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const color = isLiked ? 'error' : 'textMuted';

  function handlePress() {
    haptics.playSelection();
    toggleLike();
    if (isLiked) return;
    const timing = { duration: durationsMs.fast };
    scale.set(withSequence(withTiming(LIKED_PEAK_SCALE, timing), withTiming(1, timing)));
  }

  return (
    <Touchable
      label={`${isLiked ? 'Unlike' : 'Like'}, ${formatCount(likeCount, 'like')}`}
      isDisabled={!isOnline}
      onPress={handlePress}
      style={[styles.button, !isOnline && styles.disabled]}
    >
      <Animated.View style={iconStyle}>
        <Icon name={isLiked ? 'heart' : 'heart-outline'} color={color} size={ICON_SIZE} />
      </Animated.View>
      <Text variant="small" color={color} isTabular>
        {likeCount > 0 ? formatNumber(likeCount) : 'Like'}
      </Text>
    </Touchable>
  );
}

export function PostReactions({ post, onPressComments }) {
  const { commentCount } = post;
  return (
    <Row gap="base" style={styles.row}>
      <LikeButton post={post} />
      <Touchable
        label={`Comment, ${formatCount(commentCount, 'comment')}`}
        onPress={onPressComments}
        style={styles.button}
      >
        <Icon name="chatbubble-outline" color="textMuted" size={ICON_SIZE - 1} />
        <Text variant="small" color="textMuted" isTabular>
          {commentCount > 0 ? formatNumber(commentCount) : 'Comment'}
        </Text>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginVertical: -spacing.xs },
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  disabled: { opacity: 0.5 },
});
