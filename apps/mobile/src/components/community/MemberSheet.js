import { CHAPTER_LENGTH_DAYS, getChapterProgress } from '@daystone/domain/chapters';
import { useRef } from 'react';
import { COMMUNITY_MESSAGES } from '../../api/communityErrors';
import { useAccount } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMember, useMemberBlocking } from '../../hooks/useMembers';
import { useToday } from '../../hooks/useToday';
import { radii } from '../../styles/layout';
import { ChapterDayRow } from '../chapters/ChapterDayRow';
import { Avatar } from '../common/Avatar';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ProgressBar } from '../common/ProgressBar';
import { QueryFallback } from '../common/QueryFallback';
import { Sheet } from '../common/Sheet';
import { Skeleton, SkeletonGroup } from '../common/Skeleton';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';

const SKELETON = (
  <SkeletonGroup>
    <Skeleton height={154} radius={radii.hero} />
    <Skeleton height={52} />
  </SkeletonGroup>
);

function MemberCard({ member: { id, displayName, level, chapter } }) {
  const today = useToday();
  const fraction = getChapterProgress(chapter, today).dayNumber / CHAPTER_LENGTH_DAYS;
  return (
    <Card variant="hero">
      <Row gap="base">
        <Avatar name={displayName} userId={id} size={64} />
        <Column isFlexible>
          <Text variant="heading" color="onHero">
            {displayName}
          </Text>
          <Text color="onHeroMuted">Level {level}</Text>
        </Column>
      </Row>
      <ChapterDayRow chapter={chapter} />
      <ProgressBar label={`Chapter ${chapter.number}`} fraction={fraction} isOnHero />
    </Card>
  );
}

function MemberDetails({ memberId, onToggleBlock }) {
  const { userId } = useAccount();
  const isOnline = useIsOnline();
  const query = useMember(memberId);
  const member = query.data;
  if (!member)
    return <QueryFallback query={query} skeleton={SKELETON} messagesByCode={COMMUNITY_MESSAGES} />;

  return (
    <>
      <MemberCard member={member} />
      {member.id !== userId && (
        <Button
          label={member.isBlocked ? 'Unblock' : 'Block'}
          accessibilityLabel={`${member.isBlocked ? 'Unblock' : 'Block'} ${member.displayName}`}
          icon="ban-outline"
          variant="secondary"
          isDisabled={!isOnline}
          onPress={() => onToggleBlock(member)}
        />
      )}
    </>
  );
}

/** `sheet` comes from useSheet, and its subject is a user id. */
export function MemberSheet({ sheet }) {
  const { blockMember, unblockMember } = useMemberBlocking();
  const toggledMemberRef = useRef(null);

  function closeAndToggleBlock(member) {
    toggledMemberRef.current = member;
    sheet.close();
  }

  function handleDismissed() {
    const member = toggledMemberRef.current;
    toggledMemberRef.current = null;
    if (member?.isBlocked) unblockMember(member);
    else if (member) blockMember(member);
  }

  return (
    <Sheet
      title="Member"
      isVisible={sheet.isVisible}
      onClose={sheet.close}
      onDismissed={handleDismissed}
    >
      <MemberDetails memberId={sheet.subject} onToggleBlock={closeAndToggleBlock} />
    </Sheet>
  );
}
