import { View } from 'react-native';
import { useAccount } from '../../hooks/useAccount';
import { radii } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theme';
import { Avatar } from '../common/Avatar';
import { Icon } from '../common/Icon';

/** `member` is `{ id, displayName }`, or null for a deleted account. */
export function MemberAvatar({ member, size = 40 }) {
  const styles = useStyles();
  const { userId } = useAccount();
  if (!member) {
    return (
      <View style={[styles.anonymous, { width: size, height: size }]}>
        <Icon name="person" color="textMuted" size={size / 2} />
      </View>
    );
  }
  return (
    <Avatar
      name={member.displayName}
      userId={member.id === userId ? null : member.id}
      size={size}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  anonymous: {
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.track,
  },
}));
