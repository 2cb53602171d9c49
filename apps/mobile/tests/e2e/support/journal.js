import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { addDays, getDateInTimeZone } from '@daystone/domain/dates';

export function getDateDaysAgo(dayCount) {
  return addDays(getDateInTimeZone(new Date(), 'UTC'), -dayCount);
}

export function getEntryInput({ page }) {
  return page.getByRole('textbox', { name: 'Journal entry' });
}

export async function openEntry(phone, daysAgo = 0) {
  await phone.navigate('JournalEditor', { date: getDateDaysAgo(daysAgo) });
  await getEntryInput(phone).waitFor();
}

/** Writes today's entry through the API, as another phone would. */
export function writeEntryRemotely(member, { body, deviceId }) {
  const changes = [
    { type: 'journalEntry', data: { date: getDateDaysAgo(0), mode: 'prompt', body } },
  ];
  const mutation = {
    id: randomUUID(),
    updatedAt: new Date().toISOString(),
    timeZone: 'UTC',
    changes,
  };
  return member.request('POST', '/sync', { cursor: 0, deviceId, mutations: [mutation] });
}

export async function fetchRecordData(member, type) {
  const request = { cursor: 0, deviceId: 'observer', mutations: [] };
  const { records } = await member.request('POST', '/sync', request);
  return records
    .filter((record) => record.type === type && !record.deleted)
    .map(({ data }) => data);
}

/** Exports the open chapter story. The preview downloads the HTML that a phone would print. */
export async function exportStoryHtml(phone) {
  const download = phone.page.waitForEvent('download');
  await phone.pressButton('Share as PDF');
  return readFile(await (await download).path(), 'utf8');
}
