import { expect, type Locator, type Page } from '@playwright/test';
import { SERVICE_TIMEOUT_MS } from '@Utils/withTimeout';

import { pressButton } from './controls';

export const ASYNC_FAULTS = ['rejects', 'hangs', 'resolves to nothing'] as const;

type Fault = (typeof ASYNC_FAULTS)[number] | 'throws';

/**
 * Faults by method path, such as "scheduler.getAccess" or "openUserDatabase". The methods of an
 * opened database have the prefix "userDatabase" or "cityDatabase".
 */
type FaultsByMethod = Record<string, Fault>;

/** Shorter than any toast, so that no message appears and disappears between two checks. */
const CLOCK_STEP_MS = 2000;

export function buildFaults(methodPaths: string[], fault: Fault): FaultsByMethod {
  return Object.fromEntries(methodPaths.map((methodPath) => [methodPath, fault]));
}

/** Call before `openApp`. Installs a controllable clock and applies `faults` to the first launch. */
export async function installFaults(page: Page, faults: FaultsByMethod = {}) {
  await page.clock.install();
  await page.addInitScript((initialFaults) => {
    sessionStorage.faults ??= JSON.stringify(initialFaults);

    const implementations = {
      rejects: (path) => Promise.reject(new Error(`${path} failed`)),
      hangs: () => new Promise(() => {}),
      'resolves to nothing': () => Promise.resolve(),
      throws: (path) => {
        throw new Error(`${path} failed`);
      },
    };

    function interceptMethods(service, pathPrefix) {
      return new Proxy(service, {
        get(target, name) {
          const path = pathPrefix + String(name);
          const fault = JSON.parse(sessionStorage.faults)[path];
          return fault ? () => implementations[fault](path) : target[name];
        },
      });
    }

    window.configureServices = (services) => {
      const databaseFactories = interceptMethods({ ...services }, '');
      for (const [name, service] of Object.entries(services)) {
        if (typeof service === 'object') services[name] = interceptMethods(service, `${name}.`);
      }
      services.openUserDatabase = () =>
        databaseFactories
          .openUserDatabase()
          .then((db) => db && interceptMethods(db, 'userDatabase.'));
      services.openCityDatabase = () =>
        databaseFactories
          .openCityDatabase()
          .then((db) => db && interceptMethods(db, 'cityDatabase.'));
    };
  }, faults);
}

/** Replaces the active faults. They persist across a restart; an empty object clears them. */
export function setFaults(page: Page, faults: FaultsByMethod) {
  return page.evaluate((json) => (sessionStorage.faults = json), JSON.stringify(faults));
}

/** Clears the faults in the click event of Retry, so that no automatic retry can precede it. */
export async function clearFaultsAndRetry(page: Page) {
  await page.evaluate(() =>
    addEventListener('click', () => (sessionStorage.faults = '{}'), { capture: true, once: true }),
  );
  await pressButton(page, 'Retry');
}

/** Advances the clock past service timeouts until `locator` is visible. */
export function advanceUntilVisible(locator: Locator) {
  async function advanceClock() {
    if (await locator.isVisible()) return true;
    await locator.page().clock.fastForward(CLOCK_STEP_MS);
    return false;
  }
  return expect.poll(advanceClock, { intervals: [50], timeout: 30_000 }).toBe(true);
}

/** Drops every timer as long as a service timeout, so that a hanging call never times out. */
export function disableServiceTimeouts(page: Page) {
  return page.addInitScript((timeoutMs) => {
    const { setTimeout } = window;
    window.setTimeout = (callback, delayMs, ...args) =>
      delayMs >= timeoutMs ? 0 : setTimeout(callback, delayMs, ...args);
  }, SERVICE_TIMEOUT_MS);
}
