import { randomUUID } from 'node:crypto';
import { addDays, getDateInTimeZone } from '@daystone/domain/dates';
import { MEETUP_TEXT_LIMITS } from '@daystone/domain/meetups';
import { POCKET_NAME_LIMIT } from '@daystone/domain/pockets';
import { mapValues, union } from 'es-toolkit';
import { convertToInstant } from '../../../src/services/venueTime.js';
import { DEMO_POCKETS } from '../pockets.js';
import { fitText } from '../seederSupport.js';

export const name = 'pockets';

const TIME_ZONE = 'Europe/London';
const [HOME_POCKET] = DEMO_POCKETS;
const [NEXT_MEETUP] = HOME_POCKET.meetups;

// Far from Leeds, so that it is listed only for the member who has joined it.
const REMOTE_AREA = { city: 'Llanfairpwllgwyngyll', lat: 53.22, lng: -4.2, radiusKm: 50 };

async function insertMeetup(
  db,
  { meetup, daysAhead, localTime, attendeeRange },
  { pocketId, userIds },
) {
  const localDate = addDays(getDateInTimeZone(new Date(), TIME_ZONE), daysAhead);
  const startsAt = convertToInstant({ localDate, localTime, timeZone: TIME_ZONE });
  const rsvps = userIds
    .slice(...attendeeRange)
    .map((userId) => ({ meetupId: meetup.id, userId, status: 'going' }));

  await db('meetups').insert({ ...meetup, pocketId, startsAt, timeZone: TIME_ZONE });
  await db.batchInsert('rsvps', rsvps);
}

async function insertPocket(db, { pocket, memberRange, meetups }, userIds) {
  const members = userIds.slice(...memberRange).map((userId) => ({ pocketId: pocket.id, userId }));
  await db('pockets').insert(pocket);
  await db.batchInsert('pocketMembers', members);
  for (const entry of meetups) await insertMeetup(db, entry, { pocketId: pocket.id, userIds });
}

function buildLongTextPocket(profile) {
  const meetupTexts = mapValues(MEETUP_TEXT_LIMITS, (limit, field) =>
    fitText(NEXT_MEETUP.meetup[field], limit, profile),
  );
  const meetup = {
    ...NEXT_MEETUP.meetup,
    ...meetupTexts,
    id: randomUUID(),
    lat: REMOTE_AREA.lat,
    lng: REMOTE_AREA.lng,
    capacity: 1000,
  };
  return {
    ...HOME_POCKET,
    pocket: {
      ...REMOTE_AREA,
      id: randomUUID(),
      name: fitText('Anglesey Pocket', POCKET_NAME_LIMIT, profile),
    },
    meetups: [{ ...NEXT_MEETUP, meetup, daysAhead: 1 }],
  };
}

export async function seedShared(db, { users }) {
  const loginIds = [users.free, users.premium, users.threeChapters, users.staff].map(
    ({ id }) => id,
  );
  const memberIds = await db('users').whereNotNull('displayName').orderBy('email').pluck('id');
  for (const entry of DEMO_POCKETS) await insertPocket(db, entry, union(loginIds, memberIds));
}

/** A member who is created after seedShared brings his own seat, so the meetup never fills up. */
export async function seedMember(trx, { user, profile }) {
  if (profile.hasLongTexts) await insertPocket(trx, buildLongTextPocket(profile), [user.id]);

  const meetupId = NEXT_MEETUP.meetup.id;
  const updatedCount = await trx('meetups').where({ id: meetupId }).increment('capacity');
  if (updatedCount === 0) return;
  await trx('pocketMembers').insert({ pocketId: HOME_POCKET.pocket.id, userId: user.id });
  await trx('rsvps').insert({ meetupId, userId: user.id, status: 'going' });
}
