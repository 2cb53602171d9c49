import { omit } from 'es-toolkit';
import { listSubscriptions } from '../db/subscriptions.js';

export async function exportSubscriptions(db, userId) {
  const subscriptions = await listSubscriptions(db, userId);
  return subscriptions.map((subscription) => omit(subscription, ['userId']));
}
