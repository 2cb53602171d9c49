/** Verifies `purchase.verifyBody` and resolves to the error code, or null, and the resulting plan. */
export async function verifyPurchase(member, { verifyBody }) {
  const { body } = await member.post('/subscription/verify', verifyBody);
  return { code: body.code ?? null, plan: (await fetchUser(member)).plan };
}

export async function fetchUser(member) {
  return (await member.get('/me')).body;
}
