import type { Locator, Page } from '@playwright/test';

interface Point {
  x: number;
  y: number;
}

const MOVE_STEP_COUNT = 16;
const FRAME_DURATION_MS = 16;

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
  const { x, y } = await getCenter(locator);
  await dragTouch(locator.page(), { x: x + 80, y }, { x: x - 150, y });
}
