/** Lists the rows of one synced record type that are not tombstones, in order of last change. */
export function listOwnRecords(db, { table, dataFields, userId }) {
  return db(table)
    .where({ userId, deleted: false })
    .orderBy('syncVersion')
    .select(...dataFields, 'updatedAt');
}

export function listOwnPockets(db, userId) {
  return db('pocketMembers')
    .join('pockets', 'pockets.id', 'pocketMembers.pocketId')
    .where({ userId })
    .orderBy('joinedAt')
    .select('pocketId', 'name', 'joinedAt');
}

export function listOwnRsvps(db, userId) {
  return db('rsvps')
    .join('meetups', 'meetups.id', 'rsvps.meetupId')
    .where({ userId })
    .orderBy('startsAt')
    .select('meetupId', 'title', 'startsAt', 'status', 'respondedAt');
}
