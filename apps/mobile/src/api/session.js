export function revokeSession(api) {
  return api.delete('/auth/session');
}
