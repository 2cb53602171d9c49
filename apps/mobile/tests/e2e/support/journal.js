import { readFile } from 'node:fs/promises';
import { addDays, getDateInTimeZone } from '@daystone/domain/dates';
import { pushChanges } from './serverRecords';

/** Each is 20,000 code points long. */
export const LONGEST_BODIES = [
  '🏔️👨‍👩‍👦👍🏽 '.repeat(2000),
  'שלום עולם, مرحبا بك '.repeat(1000),
  '</p><script>alert("x")</script>\n'.padEnd(2000, '<b>&amp;</b>  <!-- ').repeat(10),
];

function getDateDaysAgo(dayCount) {
  return addDays(getDateInTimeZone(new Date(), 'UTC'), -dayCount);
}

export function getEntryInput({ page }) {
  return page.getByRole('textbox', { name: 'Journal entry' });
}

export async function openEntry(phone, daysAgo = 0) {
  await phone.navigate('JournalEditor', { date: getDateDaysAgo(daysAgo) });
  await getEntryInput(phone).waitFor();
}

export async function writeEntry(phone, body, daysAgo = 0) {
  await openEntry(phone, daysAgo);
  await getEntryInput(phone).fill(body);
  await phone.pressButton('Done');
}

/** Writes today's entry through the API, as another phone would. */
export function writeEntryRemotely(member, { body, deviceId }) {
  const changes = [
    { type: 'journalEntry', data: { date: getDateDaysAgo(0), mode: 'prompt', body } },
  ];
  return pushChanges(member, changes, { deviceId });
}

/** Exports the open chapter story. The preview downloads the HTML that a phone would print. */
export async function exportStoryHtml(phone) {
  const download = phone.page.waitForEvent('download');
  await phone.pressButton('Share as PDF');
  return readFile(await (await download).path(), 'utf8');
}
