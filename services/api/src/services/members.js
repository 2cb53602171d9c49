import { calculateLevel } from '@daystone/domain/xp';
import { insertBlock } from '../db/blocks.js';
import { findMember, lockMemberForReference } from '../db/members.js';
import { BadRequestError, NotFoundError } from '../errors.js';
import { runUserTransaction } from './users.js';

export async function getMember(db, { userId, viewerId }) {
  const member = await findMember(db, { userId, viewerId });
  if (!member) throw new NotFoundError('MEMBER_NOT_FOUND', `Member ${userId} does not exist`);
  return {
    ...member,
    level: calculateLevel(member.xpTotal),
    chapter: { number: member.chapterNumber, startDate: member.chapterStartDate },
  };
}

export function blockMember(db, { blockerId, blockedId }) {
  return runUserTransaction(db, blockerId, async (trx) => {
    await lockMemberForReference(trx, blockedId);
    const member = await getMember(trx, { userId: blockedId, viewerId: blockerId });
    if (member.id === blockerId) {
      throw new BadRequestError('SELF_BLOCK', `userId ${blockedId} is the signed-in user`);
    }
    await insertBlock(trx, { blockerId, blockedId });
  });
}
