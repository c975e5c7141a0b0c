const which = require('which');

const { E2E_API_PORT = '8100', E2E_PREVIEW_PORT = '5273' } = process.env;

function getDatabaseUrl() {
  const url = new URL(process.env.DATABASE_URL || 'postgresql:///naklen');
  url.pathname = `${url.pathname.length > 1 ? url.pathname : '/naklen'}_e2e`;
  return url.href;
}

/** A zone in which it is now about noon, so that no test meets midnight, whenever it runs. */
function getMiddayTimeZone() {
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

function findChromium() {
  const names = ['chromium', 'chromium-browser', 'google-chrome'];
  const path =
    process.env.CHROMIUM_PATH ??
    names.map(name => which.sync(name, { nothrow: true })).find(Boolean);
  if (!path) {
    throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  }
  return path;
}

module.exports = {
  API_URL: `http://127.0.0.1:${E2E_API_PORT}`,
  PREVIEW_URL: `http://127.0.0.1:${E2E_PREVIEW_PORT}`,
  SERVER_ENVIRONMENT: {
    API_PORT: E2E_API_PORT,
    PREVIEW_PORT: E2E_PREVIEW_PORT,
    DATABASE_URL: getDatabaseUrl(),
    DEMO_FEED: 'off',
    OPERATOR_TOKEN: 'end-to-end-operator-token',
  },
  getLaunchOptions: () => ({
    executablePath: findChromium(),
    args: ['--disable-gpu', '--disable-quic', '--disable-sync'],
  }),
  getMiddayTimeZone,
};
