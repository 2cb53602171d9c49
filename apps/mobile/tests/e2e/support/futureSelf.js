export async function openChat(phone, member) {
  await phone.launch(member);
  await phone.navigate('FutureSelf');
  await phone.pressButton('Agree and continue');
  await getMessageField(phone.page).waitFor();
}

export function getMessageField(page) {
  return page.getByRole('textbox', { name: 'Message' });
}

export async function sendMessage(phone, text) {
  await getMessageField(phone.page).fill(text);
  await phone.pressButton('Send');
}
