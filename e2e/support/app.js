const FIRST_LOAD_TIMEOUT_MS = 90_000;

/** Launches or relaunches the app, skipping onboarding on a fresh install. */
async function launchApp(page) {
  await page.goto('/', { timeout: FIRST_LOAD_TIMEOUT_MS });
  const skipButton = page.getByRole('button', { name: /^(Skip|Atla)$/ });
  const tabBar = page.getByRole('tablist');
  await skipButton.or(tabBar).waitFor({ timeout: FIRST_LOAD_TIMEOUT_MS });
  if (await skipButton.isVisible()) {
    await skipButton.click();
    await tabBar.waitFor();
  }
}

const openTab = (page, name) =>
  page.getByRole('tab', { name, exact: true }).click();

const pressButton = (page, name) =>
  page.getByRole('button', { name, exact: typeof name === 'string' }).click();

/** From the next launch, the device has no network but keeps the app's own files. */
async function enableAirplaneMode(page) {
  await page.route(
    url => url.pathname.startsWith('/api/'),
    route => route.abort('internetdisconnected'),
  );
  await page.routeWebSocket(/\/api\//, socket => socket.close());
  await page.addInitScript(() =>
    Object.defineProperty(navigator, 'onLine', { value: false }),
  );
}

module.exports = { enableAirplaneMode, launchApp, openTab, pressButton };
