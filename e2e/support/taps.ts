import type { Phone } from './Phone';

/** Starts counting pointer presses and the keyboard's Next key. Returns a function that reads the count. */
export async function startTapCounter({ page }: Phone): Promise<() => Promise<number>> {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    window.addEventListener('pointerdown', () => state.tapCount++, true);
    window.addEventListener('keydown', ({ key }) => key === 'Enter' && state.tapCount++, true);
    return state;
  });
  return () => counter.evaluate(({ tapCount }) => tapCount);
}
