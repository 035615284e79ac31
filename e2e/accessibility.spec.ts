import type { Page } from '@playwright/test';
import { sizes } from '../src/theme';
import { expect } from './fixtures';
import { test, tourNames } from './harness/mainScreens';

/** Describes each visible control that a screen reader or a thumb could not use. */
function findControlFaults(page: Page): Promise<string[]> {
  return page.evaluate((minSize) => {
    const controlSelector = 'button, input, textarea, a, [tabindex="0"]';

    return [...document.querySelectorAll<HTMLElement>(controlSelector)]
      .filter(
        (control) =>
          control.checkVisibility() && !control.closest('[aria-hidden="true"]')
      )
      .flatMap((control) => {
        const name = control.ariaLabel ?? control.innerText.trim();
        const { offsetWidth: width, offsetHeight: height } = control;
        const faults = {
          'has no role': !control.role && control.tagName === 'DIV',
          'has no name': !name,
          [`is ${width}×${height}`]: Math.min(width, height) < minSize,
          'has no checked state':
            /radio|switch/.test(control.role ?? '') && !control.ariaChecked,
          // VoiceOver cannot reach a control inside another.
          'is inside a control':
            control.parentElement?.closest(controlSelector),
        };
        return Object.entries(faults)
          .filter(([, isFaulty]) => isFaulty)
          .map(([fault]) => `${name || control.outerHTML} ${fault}`);
      });
  }, sizes.touchTarget);
}

test.use({
  viewport: { width: 320, height: 568 },
  contextOptions: { reducedMotion: 'reduce' },
});

for (const tourName of tourNames) {
  test(`each control of the ${tourName} screens has a role, a name and a 48-point target`, async ({
    page,
    tours,
  }) => {
    await tours[tourName](async (screenName) => {
      expect.soft(await findControlFaults(page), screenName).toEqual([]);
    });
  });
}

test('the check reports a small control without a role or a name', async ({
  page,
}) => {
  await page.setContent('<div tabindex="0" style="width: 47px; height: 48px">');

  expect(await findControlFaults(page)).toEqual([
    expect.stringContaining('has no role'),
    expect.stringContaining('has no name'),
    expect.stringContaining('is 47×48'),
  ]);
});
