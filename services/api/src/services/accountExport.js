import { buildIdentityProfile } from '@daystone/domain/identity';
import { omit, pick } from 'es-toolkit';
import { listOwnPockets, listOwnRecords, listOwnRsvps } from '../db/accountExport.js';
import { listMessages } from '../db/aiMessages.js';
import { listUserReplyReports } from '../db/aiReports.js';
import { listSubscriptions } from '../db/subscriptions.js';
import { exportCommunityData } from './communityAccount.js';
import { loadIdentity } from './identity.js';
import { RECORD_TYPES } from './sync/registry.js';
import { serializeUser } from './users.js';

const SNAPSHOT_OPTIONS = { isolationLevel: 'repeatable read', readOnly: true };

async function exportRecords(trx, userId) {
  const records = {};
  for (const { type, table, dataFields } of RECORD_TYPES) {
    records[type] = await listOwnRecords(trx, { table, dataFields, userId });
  }
  return records;
}

async function exportSubscriptions(trx, userId) {
  const subscriptions = await listSubscriptions(trx, userId);
  return subscriptions.map((subscription) => omit(subscription, ['userId']));
}

async function readAccount(trx, user) {
  return {
    exportedAt: new Date(),
    user: serializeUser(user),
    timeZone: user.timeZone,
    identity: buildIdentityProfile(await loadIdentity(trx, user.id)),
    records: await exportRecords(trx, user.id),
    community: {
      ...pick(user, ['hiddenFromLeaderboards', 'suspendedAt']),
      ...(await exportCommunityData(trx, user.id)),
    },
    pockets: await listOwnPockets(trx, user.id),
    rsvps: await listOwnRsvps(trx, user.id),
    subscriptions: await exportSubscriptions(trx, user.id),
    futureSelf: {
      messages: await listMessages(trx, user.id),
      reports: await listUserReplyReports(trx, user.id),
    },
  };
}

/** Reads all of the user's data from one snapshot, without blocking his other requests. */
export function exportAccount(db, user) {
  return db.transaction((trx) => readAccount(trx, user), SNAPSHOT_OPTIONS);
}
