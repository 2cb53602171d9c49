import { isEmailAddress } from '@daystone/domain/text';

/** Validates the EXPO_PUBLIC_ settings that are compiled into a production bundle. */
export function parseBuildSettings({ apiUrl, supportEmail }) {
  // The session token travels in a header, so an unencrypted address is refused.
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL, received: ${apiUrl}`);
  }
  if (supportEmail && !isEmailAddress(supportEmail)) {
    throw new Error(
      `EXPO_PUBLIC_SUPPORT_EMAIL must be an e-mail address, received: ${supportEmail}`,
    );
  }
  return { apiUrl: apiUrl.replace(/\/+$/, ''), supportEmail: supportEmail || null };
}
