import type { AppDriver } from './app-driver';

const MOVE_COUNT = 6;

interface Swipe {
  startX: number;
  endX: number;
  y: number;
  durationMs: number;
}

/** Drags one finger. The events carry their own timestamps, so load does not change the velocity. */
export async function swipeHorizontally(
  { page }: AppDriver,
  { startX, endX, y, durationMs }: Swipe,
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const startTimeMs = Date.now();

  for (let moveIndex = 0; moveIndex <= MOVE_COUNT; moveIndex++) {
    const progress = moveIndex / MOVE_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: moveIndex === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: startX + (endX - startX) * progress, y }],
      timestamp: (startTimeMs + durationMs * progress) / 1000,
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
    timestamp: (startTimeMs + durationMs) / 1000,
  });
  await session.detach();
}
