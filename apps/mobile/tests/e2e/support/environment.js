const which = require('which');

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const path =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!path) throw new Error('Chromium was not found: install it on PATH, or set CHROMIUM_PATH.');
  return path;
}

module.exports = {
  API_PORT: Number(process.env.API_PORT ?? 3100),
  PREVIEW_PORT: Number(process.env.PREVIEW_PORT ?? 8100),
  findChromium,
};
