import { fetchRecords } from './habits';

export async function launchChapters(phone, member) {
  await phone.launch(member);
  await phone.navigate('Chapters');
}

export async function enterReflection({ page }, reflection) {
  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByRole('textbox', { name: 'Reflection' }).fill(reflection);
}

export function enterNextIntention({ page }, intention) {
  return page.getByRole('textbox', { name: 'Next intention' }).fill(intention);
}

/** Goes from the close flow's first step to its final button, without pressing that. */
export async function completeClosingSteps(phone) {
  await phone.pressButton('Reflect on it');
  await enterReflection(phone, 'Mornings decide the day.');
  await phone.pressButton('Set the next intention');
  await enterNextIntention(phone, 'Run a marathon');
}

/** Closes Chapter 1 through the API, as another phone would. */
export async function closeFirstChapterRemotely(member) {
  const [chapter] = await fetchRecords(member, 'chapter');
  const closing = { reflection: '', rating: 3, nextIntention: 'Sleep more', timeZone: 'UTC' };
  await member.request('POST', `/chapters/${chapter.id}/close`, closing);
}
