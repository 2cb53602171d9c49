import { createEmptyMember, createMember, test } from '../e2e/support/fixtures';
import { captureScreen } from './capture';

const WHY_ANSWERS = [
  'I want to get properly fit again.',
  'Because I’m tired by six and short with everyone.',
  'Because that’s the only part of the day the boys get.',
  'Because I remember waiting for my own dad to look up.',
];

async function openIdentity(phone, member) {
  await phone.launch(member);
  await phone.openTab('Identity');
}

test('identity tab and its editors', async ({ phone, page }) => {
  await openIdentity(phone, await createMember());
  await captureScreen(page, 'identity');
  await captureScreen(page, 'identity-ikigai', { scrollFraction: 0.55 });
  await captureScreen(page, 'identity-patterns', { scrollFraction: 1 });
  await page.getByRole('button', { name: /^Carrying it all alone/ }).click();
  await captureScreen(page, 'identity-pattern-breaking');
  await phone.pressButton('Done');
  await page.getByRole('button', { name: /^Full attention at home/ }).click();
  await captureScreen(page, 'identity-pattern-building');
  await phone.pressButton('Done');
  await phone.pressButton('Edit Patterns I’m breaking');
  await captureScreen(page, 'identity-pattern-list');
  await phone.pressButton('Done');
  await phone.pressButton('Where they meet, answered');
  await captureScreen(page, 'identity-ikigai-centre');
});

test('identity roles', async ({ phone, page }) => {
  await openIdentity(phone, await createMember());
  await phone.pressButton('Edit Roles');
  await captureScreen(page, 'identity-role-list');
  await phone.pressButton('Done');
  await page.getByRole('button', { name: /^Builder, Showed up/ }).click();
  await captureScreen(page, 'identity-role');
  await phone.pressButton('Edit');
  await captureScreen(page, 'identity-role-editor');
  await page.getByRole('checkbox', { name: /^Read 10 pages/ }).click();
  await page.getByRole('checkbox', { name: /^Plan tomorrow/ }).click();
  await phone.pressButton('Done');
  await captureScreen(page, 'identity-role-empty');
});

test('identity history and review', async ({ phone, page }) => {
  await openIdentity(phone, await createMember({ profile: 'premium' }));
  await phone.pressButton('History');
  await captureScreen(page, 'identity-history');
  await captureScreen(page, 'identity-history-end', { scrollFraction: 1 });
  await phone.navigate('IdentityReview');
  await captureScreen(page, 'identity-review');
  await phone.navigate('IdentityGuide');
  await captureScreen(page, 'identity-guide-complete');
});

test('identity on the first visit', async ({ phone, page }) => {
  await openIdentity(phone, await createEmptyMember());
  await captureScreen(page, 'identity-empty');
  await captureScreen(page, 'identity-empty-end', { scrollFraction: 0.9 });
  await phone.pressButton('Start the guided path');
  await captureScreen(page, 'identity-guide');
  await phone.pressButton('Start with your roles');
  await captureScreen(page, 'identity-role-list-empty');
  await phone.pressButton('Add Father');
  await phone.pressButton('Add Athlete');
  await phone.pressButton('Done');
  await captureScreen(page, 'identity-guide-started');
  await phone.pressButton('Back');
  await captureScreen(page, 'identity-started', { scrollFraction: 0 });
  await phone.pressButton('History');
  await captureScreen(page, 'identity-history-empty');
});

test('identity questions', async ({ phone, page }) => {
  await openIdentity(phone, await createEmptyMember());
  await phone.pressButton('Find your Ikigai');
  await page.getByRole('textbox').fill('Long days outside.');
  await phone.pressButton('Next: what you’re good at');
  await captureScreen(page, 'identity-ikigai-step');
  await phone.pressButton('Close');
  await phone.pressButton('Write your why');
  await captureScreen(page, 'identity-why');
  await phone.openTab('Help me find it');
  await captureScreen(page, 'identity-why-question');
  for (const answer of WHY_ANSWERS) {
    await page.getByRole('textbox').fill(answer);
    await phone.pressButton('Next');
  }
  await page.getByRole('textbox').fill('So my kids grow up with a father who looks up.');
  await captureScreen(page, 'identity-why-final');
  await phone.openTab('Write it');
  await page.getByRole('textbox').fill('So my kids grow up with me. '.repeat(73));
  await captureScreen(page, 'identity-why-too-long');
});

test('identity with the longest texts', async ({ phone, page }) => {
  await openIdentity(phone, await createMember({ hasLongTexts: true }));
  await captureScreen(page, 'identity-long');
  await captureScreen(page, 'identity-long-end', { scrollFraction: 1 });
  await phone.pressButton('Edit Patterns I’m breaking');
  await captureScreen(page, 'identity-long-pattern-list');
  await phone.pressButton('Done');
  await page.getByRole('button', { name: /^Builder.*Showed up/ }).click();
  await captureScreen(page, 'identity-long-role');
  await phone.navigate('IdentityHistory');
  await captureScreen(page, 'identity-long-history', { scrollFraction: 1 });
});
