import type { Locator, Page } from 'playwright-core';

const MOVE_COUNT = 20;
// Drag handles activate after a press of about 200 ms.
const PRESS_FRAME_COUNT = 30;

async function waitForFrames(page: Page, frameCount: number): Promise<void> {
  for (let index = 0; index < frameCount; index += 1) await page.evaluate('new Promise(requestAnimationFrame)');
}

/** Presses the center of `locator`, moves by `offset` and releases, with trusted touch events. Needs `hasTouch`. */
export async function dragByTouch(locator: Locator, offset: { x?: number; y?: number }): Promise<void> {
  await locator.scrollIntoViewIfNeeded();
  const box = await locator.boundingBox();
  if (box === null) throw new Error(`Cannot drag ${locator}: it is not visible`);

  const page = locator.page();
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (progress: number): { x: number; y: number }[] => [
    { x: box.x + box.width / 2 + (offset.x ?? 0) * progress, y: box.y + box.height / 2 + (offset.y ?? 0) * progress },
  ];

  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: getTouchPoints(0) });
  await waitForFrames(page, PRESS_FRAME_COUNT);
  for (let moveIndex = 1; moveIndex <= MOVE_COUNT; moveIndex += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: getTouchPoints(moveIndex / MOVE_COUNT),
    });
    await waitForFrames(page, 2);
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}
