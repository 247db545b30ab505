const which = require('which');

/** @returns {import('playwright-core').LaunchOptions} */
function getChromiumLaunchOptions() {
  const command = process.env.CHROMIUM_PATH || 'chromium';
  const executablePath = which.sync(command, { nothrow: true });
  if (!executablePath) {
    throw new Error(
      `"${command}" not found. Set CHROMIUM_PATH to a Chromium or Chrome executable.`,
    );
  }
  return { executablePath };
}

module.exports = { getChromiumLaunchOptions };
