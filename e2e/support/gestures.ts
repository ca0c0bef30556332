import { expect, type Locator, type Page } from '@playwright/test';

interface Point {
  x: number;
  y: number;
}

const MOVE_STEP_COUNT = 16;
const FRAME_DURATION_MS = 16;
const LONG_PRESS_DURATION_MS = 900;
/** The distance above the centre of a row at which a dragged row takes its index. */
const DROP_OFFSET = 25;

export async function getCenter(locator: Locator): Promise<Point> {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Drags with real touch events, after holding the start point for `holdDurationMs`. */
export async function dragTouch(page: Page, start: Point, end: Point, holdDurationMs = 0) {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  await page.waitForTimeout(holdDurationMs);
  for (let stepIndex = 1; stepIndex <= MOVE_STEP_COUNT; stepIndex += 1) {
    const progress = stepIndex / MOVE_STEP_COUNT;
    const point = {
      x: start.x + (end.x - start.x) * progress,
      y: start.y + (end.y - start.y) * progress,
    };
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
    await page.waitForTimeout(FRAME_DURATION_MS);
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

export async function swipeLeft(locator: Locator) {
  await waitUntilActionable(locator);
  const { x, y } = await getCenter(locator);
  await dragTouch(locator.page(), { x: x + 80, y }, { x: x - 150, y });
}

/** Waits until `locator` is visible, stable and not covered, which raw touch events do not check. */
export function waitUntilActionable(locator: Locator) {
  return locator.click({ trial: true });
}

/** A sortable list ignores touches until it has measured its rows and positioned them absolutely. */
function isPositionedByList(row: Element) {
  let element = row;
  while (getComputedStyle(element).overflowY !== 'auto') {
    if (getComputedStyle(element).position === 'absolute') return true;
    element = element.parentElement;
  }
  return false;
}

/** Long-presses `row` of a sortable list and drops it above `targetRow`. */
export async function dragRowAbove(row: Locator, targetRow: Locator) {
  await expect.poll(() => row.evaluate(isPositionedByList)).toBe(true);
  await waitUntilActionable(row);
  const { x, y } = await getCenter(targetRow);
  await dragTouch(
    row.page(),
    await getCenter(row),
    { x, y: y - DROP_OFFSET },
    LONG_PRESS_DURATION_MS,
  );
}
