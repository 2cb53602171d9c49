import { createPrivateKey } from 'node:crypto';

/** Parses the PEM text of a setting. Line breaks may be written as `\n`, as in Google's key file. */
export function parsePrivateKey(config, settingName) {
  try {
    return createPrivateKey(config[settingName].replaceAll('\\n', '\n'));
  } catch (cause) {
    throw new Error(`${settingName} is not a private key in PEM format`, { cause });
  }
}
