import { expect } from "@playwright/test";
import { getTranslator } from "@ridgeboard/locales/create-i18n";

import { getButton } from "../journeys/support/controls";
import { blockLiveUpdates } from "../journeys/support/live-updates";
import { signInPage } from "../journeys/support/sign-in-page";

export const PHONE_VIEWPORT = { width: 360, height: 780 };
export const DESKTOP_VIEWPORT = { width: 1280, height: 800 };

const SERVER_ERROR_RESPONSE = {
  status: 500,
  json: { code: "internal_error", message: "Internal server error" },
};
const IDLE_POLL_OPTIONS = {
  message: "The screen must finish loading",
  intervals: [25],
  timeout: 20_000,
};

/** Drives `page` through the screens of one group of the table, as that group's user. */
export async function createScreenVisitor({ server, sampleData, page, group, locale }) {
  const t = getTranslator(locale);
  const user = sampleData.users[group.user];
  const pendingRequests = trackPendingRequests(page);
  let isAppLoaded = false;
  let hasRunSteps = false;

  await page.emulateMedia({ reducedMotion: "reduce" });
  await blockLiveUpdates(page);
  if (group.failingUrl)
    await page.route(group.failingUrl, (route) => route.fulfill(SERVER_ERROR_RESPONSE));
  if (user)
    await server.database.updateTable("users").set({ locale }).where("id", "=", user.id).execute();

  async function openPath(path) {
    if (hasRunSteps) await unmountScreen();
    if (isAppLoaded) await navigateWithoutReload(page, path);
    else if (user) await signInPage(server, page, user, path);
    else await page.goto(server.url + path);
    isAppLoaded = true;
  }

  /** Discards an open dialog or wizard step, which navigating to the same route would keep. */
  async function unmountScreen() {
    await navigateWithoutReload(page, "/+not-found");
    await waitUntilIdle();
  }

  async function reconnectNetwork() {
    await page.context().setOffline(false);
    await expect(page.getByText(t("common.offline.title"), { exact: true })).toHaveCount(0);
  }

  async function isIdle() {
    return (
      pendingRequests.size === 0 && (await page.evaluate(isRendered)) && pendingRequests.size === 0
    );
  }

  function waitUntilIdle() {
    return expect.poll(isIdle, IDLE_POLL_OPTIONS).toBe(true);
  }

  return {
    /** Opens `screen` at the phone's size. */
    async openScreen({ path, steps }) {
      if (group.startsEachScreenOnline) await reconnectNetwork();
      await page.setViewportSize(PHONE_VIEWPORT);
      await openPath(path.replace(/\[(\w+)\]/g, (_match, key) => sampleData.pathValues[key]));
      await waitUntilIdle();
      hasRunSteps = steps.length > 0;
      for (const step of steps) {
        if (typeof step === "string") await getButton(page, t(step)).first().click();
        else await step(page, t);
        await page.mouse.move(0, 0);
        await waitUntilIdle();
      }
    },

    async setViewport(viewport) {
      await page.setViewportSize(viewport);
      await waitUntilIdle();
    },

    async setRootFontSize(fontSize) {
      await page.evaluate((value) => (document.documentElement.style.fontSize = value), fontSize);
      await waitUntilIdle();
    },
  };
}

export async function setColorScheme(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await page.locator(`html.${colorScheme}`).waitFor({ state: "attached" });
}

/** Navigates as the browser's Back button does, which costs far less than loading the app again. */
function navigateWithoutReload(page, path) {
  return page.evaluate((url) => {
    history.pushState(null, "", url);
    dispatchEvent(new PopStateEvent("popstate"));
  }, path);
}

function trackPendingRequests(page) {
  const requests = new Set();
  page.on("request", (request) => requests.add(request));
  page.on("response", (response) => requests.delete(response.request()));
  page.on("requestfailed", (request) => requests.delete(request));
  return requests;
}

/** Runs in the page. True when a screen is mounted, loaded and unchanged for 100 ms. */
async function isRendered() {
  const initialHtml = document.body.innerHTML;
  await new Promise((resolve) => setTimeout(resolve, 100));
  await new Promise(requestAnimationFrame);
  return (
    document.body.innerHTML === initialHtml &&
    [...document.querySelectorAll("h1, h2")].some((heading) => heading.textContent !== "") &&
    document.fonts.status === "loaded" &&
    [...document.images].every((image) => image.complete || image.loading === "lazy") &&
    document.querySelector("[role=progressbar]:not([aria-valuenow])") === null
  );
}
