import axe from 'axe-core';
import type { Page } from 'playwright-core';

/** What axe-core finds on a page and in its frames, a line for each element. */
export async function violations(page: Page): Promise<string[]> {
  // Evaluating is not subject to the page's content security policy, as a script tag would be.
  await Promise.all(page.frames().map(frame => frame.evaluate(axe.source)));
  await Promise.all(
    page.frames().map(frame =>
      frame.evaluate(async () => {
        const ending = document
          .getAnimations()
          .filter(each => each.effect?.getComputedTiming().endTime !== Infinity);
        await Promise.allSettled(ending.map(each => each.finished));
      })
    )
  );
  const results = await page.evaluate<axe.AxeResults>('axe.run()');
  return results.violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}
