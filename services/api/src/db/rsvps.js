import { fetchSortedPage, selectTimeSortKey } from './sortedPages.js';

export async function upsertRsvp(trx, rsvp) {
  await trx('rsvps').insert(rsvp).onConflict(['meetupId', 'userId']).merge();
}

function selectBlocksWithAttendee(db, viewerId) {
  return db('blocks')
    .where({ blockerId: viewerId, blockedId: db.ref('users.id') })
    .orWhere({ blockerId: db.ref('users.id'), blockedId: viewerId });
}

/**
 * Pages through `{ id, displayName }` of the attendees in the order of their RSVPs. A block hides
 * both users from each other, except that staff see every attendee.
 */
export function fetchAttendeePage(db, { meetupId, viewer, cursor, limit }) {
  const query = db('rsvps')
    .join('users', 'users.id', 'rsvps.userId')
    .where({ meetupId, status: 'going' })
    .select('users.id', 'users.displayName', selectTimeSortKey(db, 'respondedAt'));
  if (viewer.role !== 'staff') query.whereNotExists(selectBlocksWithAttendee(db, viewer.id));
  return fetchSortedPage(db, query, { cursor, limit });
}
