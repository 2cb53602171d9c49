import { randomUUID } from 'node:crypto';
import { applyMutation } from './sync/applyMutation.js';
import { runUserTransaction } from './users.js';

/** Creates or deletes one check as a mutation stamped with the server's clock. */
export function setHabitCheck(db, { userId, habitId, date, timeZone, isChecked }) {
  return runUserTransaction(db, userId, async (trx, user) => {
    const mutation = {
      id: randomUUID(),
      updatedAt: new Date().toISOString(),
      timeZone: timeZone ?? user.timeZone,
      changes: [{ type: 'habitCheck', deleted: !isChecked, data: { habitId, date } }],
    };
    const status = await applyMutation(trx, { user, deviceId: 'server', mutation });
    return { status, xpTotal: user.xpTotal };
  });
}
