import { MEETUP_GRACE_PERIOD_MS } from '@daystone/domain/meetups';
import { NEARBY_RADIUS_KM } from '@daystone/domain/pockets';
import { buildWithinRadius } from './distances.js';
import { selectJoinedPocketIds } from './pockets.js';
import { fetchSortedPage, selectTimeSortKey } from './sortedPages.js';

function selectAttendeeCount(db) {
  return db('rsvps')
    .where({ meetupId: db.ref('meetups.id'), status: 'going' })
    .count();
}

/** Selects meetups with their `pocketName`, `attendeeCount` and the `rsvpStatus` of `userId`. */
function selectMeetups(db, userId) {
  return db('meetups')
    .leftJoin('pockets', 'pockets.id', 'meetups.pocketId')
    .leftJoin({ ownRsvp: 'rsvps' }, (join) =>
      join.on('ownRsvp.meetupId', 'meetups.id').onVal('ownRsvp.userId', userId),
    )
    .select('meetups.*', selectTimeSortKey(db, 'startsAt'), {
      pocketName: 'pockets.name',
      rsvpStatus: 'ownRsvp.status',
      attendeeCount: selectAttendeeCount(db),
    });
}

export function whereScheduled(query, now) {
  return query.whereNull('cancelledAt').where('startsAt', '>', now);
}

/** An attendee also sees a meetup that was cancelled or has just started. */
function whereListed(query, now) {
  return query
    .where('startsAt', '>', new Date(now - MEETUP_GRACE_PERIOD_MS))
    .where((listed) => whereScheduled(listed, now).orWhere('ownRsvp.status', 'going'));
}

export function findMeetup(db, { meetupId, userId }) {
  return selectMeetups(db, userId).where('meetups.id', meetupId).first();
}

export function fetchUpcomingMeetupPage(db, { userId, now, filter, cursor, limit }) {
  const { pocketId, origin, radiusKm, isGoing } = filter;
  const query = whereListed(selectMeetups(db, userId), now);
  if (isGoing) query.where('ownRsvp.status', 'going');
  if (pocketId) query.where({ pocketId });
  if (radiusKm) query.where(buildWithinRadius(db, { table: 'meetups', origin, radiusKm }));
  return fetchSortedPage(db, query, { cursor, limit });
}

/** Pages through all meetups, cancelled ones included, starting with the closest to `now`. */
export function fetchMeetupPageByPeriod(db, { userId, now, period, cursor, limit }) {
  const isPast = period === 'past';
  const query = selectMeetups(db, userId).where('startsAt', isPast ? '<=' : '>', now);
  return fetchSortedPage(db, query, { cursor, limit, direction: isPast ? 'desc' : 'asc' });
}

export function findNextAttendedMeetup(db, { userId, now }) {
  return whereListed(selectMeetups(db, userId), now)
    .where('ownRsvp.status', 'going')
    .orderBy('startsAt')
    .first();
}

/** Finds the next open meetup without an RSVP that is in a joined Pocket or near `origin`. */
export function findNextSuggestedMeetup(db, { userId, now, origin }) {
  return whereScheduled(selectMeetups(db, userId), now)
    .whereNull('ownRsvp.status')
    .where('capacity', '>', selectAttendeeCount(db))
    .where((relevant) => {
      relevant.whereIn('pocketId', selectJoinedPocketIds(db, userId));
      if (origin) {
        relevant.orWhere(
          buildWithinRadius(db, { table: 'meetups', origin, radiusKm: NEARBY_RADIUS_KM }),
        );
      }
    })
    .orderBy('startsAt')
    .first();
}

/** Locks the meetup, then reads it in a second statement, which sees all RSVPs committed meanwhile. */
export async function lockMeetup(trx, { meetupId, userId }) {
  await trx('meetups').where({ id: meetupId }).forUpdate().select('id');
  return findMeetup(trx, { meetupId, userId });
}

/** An existing meetup keeps its `createdBy`. */
export async function upsertMeetup(trx, { id, createdBy, fields }) {
  await trx('meetups')
    .insert({ ...fields, id, createdBy })
    .onConflict('id')
    .merge(Object.keys(fields));
}

/** Cancels the scheduled meetups that match `criteria`. */
export async function cancelScheduledMeetups(trx, { criteria, now }) {
  await whereScheduled(trx('meetups').where(criteria), now).update({ cancelledAt: now });
}

export async function deleteMeetupRow(trx, meetupId) {
  await trx('meetups').where({ id: meetupId }).delete();
}
