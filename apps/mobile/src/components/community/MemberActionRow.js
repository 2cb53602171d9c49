import { useIsOnline } from '../../hooks/useIsOnline';
import { Button } from '../common/Button';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { MemberAvatar } from './MemberAvatar';

/** A member with one button that needs a connection. */
export function MemberActionRow({ member, subtitle, ...buttonProps }) {
  const isOnline = useIsOnline();
  return (
    <ListCard>
      <ListRow
        leading={<MemberAvatar member={member} />}
        title={member.displayName}
        subtitle={subtitle}
        trailing={<Button variant="muted" isCompact isDisabled={!isOnline} {...buttonProps} />}
      />
    </ListCard>
  );
}
