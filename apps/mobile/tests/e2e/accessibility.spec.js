import { createMember, expect, test } from './support/fixtures';
import { STACK_SCREEN_NAMES, TAB_NAMES } from './support/mainScreens';

const EDITOR_NAMES = [
  'HabitEditor',
  'CloseChapter',
  'IkigaiEditor',
  'SessionEditor',
  'ComposePost',
  'MeetupEditor',
  'Upgrade',
  'DeleteAccount',
];

/** Runs in the page. Covered screens stay mounted, so this sees every screen that was opened. */
function listUnlabelledControls() {
  return [...document.querySelectorAll('[tabindex="0"], button, input, textarea')]
    .filter((element) => !element.ariaLabel || (element.tagName === 'DIV' && !element.role))
    .map((element) => element.outerHTML.slice(0, 300));
}

test('every control of the main screens and editors has a role and a label', async ({
  phone,
  page,
}) => {
  await phone.launch(await createMember({ profile: 'premium', role: 'staff' }));

  for (const name of TAB_NAMES) await phone.openTab(name);
  for (const name of [...STACK_SCREEN_NAMES, ...EDITOR_NAMES]) await phone.navigate(name);
  await expect(page.getByRole('switch')).toBeVisible();

  expect(await page.evaluate(listUnlabelledControls)).toEqual([]);
});
