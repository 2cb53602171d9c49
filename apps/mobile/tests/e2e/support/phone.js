import { API_PORT } from './environment';

export const API_URL = `http://127.0.0.1:${API_PORT}`;

/** Drives the app in one browser page, which has its own storage, as a phone does. */
export function createPhone(page) {
  function waitForNavigator() {
    return page.waitForFunction(() => window.daystone?.navigationRef.isReady(), null, {
      timeout: 60_000,
    });
  }

  return {
    page,

    /** Opens the app, signed in when `member` is given. */
    async launch(member) {
      const credentials = member && { userId: member.user.id, token: member.token };
      await page.addInitScript(
        (launch) => {
          // A relaunch must find the session in the app's own storage.
          const isFirstLaunch = !sessionStorage.getItem('hasLaunched');
          sessionStorage.setItem('hasLaunched', 'true');
          window.daystoneLaunch = isFirstLaunch ? launch : { apiUrl: launch.apiUrl };
        },
        { apiUrl: API_URL, credentials },
      );
      await page.goto('/');
      await waitForNavigator();
    },

    async relaunch() {
      await page.reload();
      await waitForNavigator();
    },

    /** Opens a stack screen directly. Open a tab with openTab. */
    navigate: (name, params) =>
      page.evaluate((route) => window.daystone.navigationRef.navigate(route.name, route.params), {
        name,
        params,
      }),

    openTab: (name) => page.getByRole('tab', { name, exact: true }).click(),

    pressButton: (name) => page.getByRole('button', { name, exact: true }).click(),

    /** Cuts off the API but not the bundle, so the app can relaunch in airplane mode. */
    async setOffline(isOffline) {
      if (isOffline)
        await page.route(`${API_URL}/**`, (route) => route.abort('internetdisconnected'));
      else await page.unroute(`${API_URL}/**`);
      await page.evaluate(
        (value) => window.daystone.services.connectivity.setAirplaneMode(value),
        isOffline,
      );
    },
  };
}
