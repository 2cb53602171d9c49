import { calculateLevel } from '@daystone/domain/xp';
import { findMember } from '../db/members.js';
import { NotFoundError } from '../errors.js';

export async function getMember(db, { userId, viewerId }) {
  const member = await findMember(db, { userId, viewerId });
  if (!member) throw new NotFoundError('MEMBER_NOT_FOUND', `Member ${userId} does not exist`);
  return {
    ...member,
    level: calculateLevel(member.xpTotal),
    chapter: { number: member.chapterNumber, startDate: member.chapterStartDate },
  };
}
