import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import { sizes, spacing } from '../../styles/layout';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { useContentActions } from './ContentActions';
import { formatAge } from './formatAge';
import { MemberAvatar } from './MemberAvatar';

const AGE_REFRESH_INTERVAL_MS = 60_000;

/** The author and age of a 'post' or 'comment', and its menu unless `trailing` replaces that. */
export function ContentHeader({ content, contentType, avatarSize, trailing }) {
  const { openMember, openMenu } = useContentActions();
  const isOnline = useIsOnline();
  const now = useNow(AGE_REFRESH_INTERVAL_MS);
  const { author, pocket, createdAt } = content;
  const name = author?.displayName ?? 'Former member';
  const details = [
    author && `Level ${author.level}`,
    pocket?.name,
    formatAge(createdAt, now),
  ].filter(Boolean);

  return (
    <Row gap="xs">
      <Touchable
        label={[name, ...details].join(', ')}
        isDisabled={!author}
        onPress={() => openMember(author?.id)}
        style={styles.author}
      >
        <MemberAvatar member={author} size={avatarSize} />
        <Column isFlexible>
          <Text variant="bodyMedium" color={author ? 'text' : 'textMuted'} numberOfLines={1}>
            {name}
          </Text>
          <Text variant="caption" color="textMuted">
            {details.join(' · ')}
          </Text>
        </Column>
      </Touchable>
      {trailing ?? (
        <IconButton
          label={`Options for ${contentType} by ${name}`}
          icon="ellipsis-horizontal"
          color="textMuted"
          isDisabled={!isOnline}
          onPress={() => openMenu({ ...content, contentType })}
          style={styles.menuButton}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  author: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  menuButton: { marginRight: -spacing.sm },
});
