import { useSession } from '../../hooks/useSession';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';

const NOTICES = {
  expired: {
    icon: 'key-outline',
    title: 'You’ve been signed out',
    subtitle: 'Sign in to the same account, and anything not yet synced will still be there.',
  },
  deleted: {
    icon: 'checkmark-outline',
    title: 'Your account is deleted',
    subtitle: 'Thank you for the days you spent here.',
  },
  deletedWithAppleLink: {
    icon: 'checkmark-outline',
    title: 'Your account is deleted',
    subtitle:
      'To unlink Apple too, open Settings on your iPhone, tap your name, then Sign in with Apple, and remove Daystone.',
  },
};

function selectNotice({ isExpired, deletion }) {
  if (deletion) return deletion.isAppleStillLinked ? NOTICES.deletedWithAppleLink : NOTICES.deleted;
  return isExpired ? NOTICES.expired : null;
}

/** Says why the last session ended. Renders nothing after an ordinary sign-out. */
export function SessionEndNotice() {
  const notice = useSession(selectNotice);
  if (!notice) return null;
  return (
    <ListCard>
      <ListRow {...notice} />
    </ListCard>
  );
}
