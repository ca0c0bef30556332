import { expect, test } from '@playwright/test';

import { SCREEN_STATES } from './screenStates';
import { applyVariant, openScreenState } from './screenStates/screenState';
import { openApp } from './support/preview';
import { findTextLayoutProblems } from './support/textLayout';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];
const VARIANTS = VIEWPORTS.flatMap((viewport) =>
  [1, 2, 3.1].flatMap((fontScale) =>
    ['en', 'ru', 'es', 'fr'].map((language) => ({ viewport, fontScale, language })),
  ),
);

for (const state of SCREEN_STATES.filter(({ isLoading }) => !isLoading)) {
  test(`${state.name} has no clipped or overlapping text in any language or size`, async ({
    page,
  }) => {
    test.slow();
    await openScreenState(page, state);

    const problems = [];
    for (const variant of VARIANTS) {
      await applyVariant(page, state, variant);
      const label = `${variant.language} ×${variant.fontScale} ${variant.viewport.width} pt`;
      for (const problem of await page.evaluate(findTextLayoutProblems)) {
        problems.push(`${label} ${problem}`);
      }
    }

    expect(problems).toEqual([]);
  });
}

test('text grows with the font scale', async ({ page }) => {
  const message = page.getByText('Add the cities where');
  await openApp(page);
  const { height: normalHeight } = await message.boundingBox();

  await openApp(page, { fontScale: '3.1' });

  expect((await message.boundingBox()).height).toBeGreaterThan(normalHeight * 3);
});

for (const [expectedProblem, style] of [
  ['clipped', 'width: 40px; overflow: hidden; white-space: nowrap'],
  ['broken word', 'width: 40px'],
  ['overlap', 'transform: translateY(26px)'],
]) {
  test(`the layout check detects the problem "${expectedProblem}"`, async ({ page }) => {
    await openApp(page);

    await page.getByRole('heading', { name: 'Clocks' }).evaluate((heading, cssText) => {
      heading.style.cssText = cssText;
    }, style);

    expect(await page.evaluate(findTextLayoutProblems)).toContainEqual(
      expect.stringContaining(`${expectedProblem}: "Clocks"`),
    );
  });
}
