import {openApp, PHONE, SMALL_PHONE} from './app';

const VARIANTS = {
  light: {colorScheme: 'light', viewport: PHONE},
  dark: {colorScheme: 'dark', viewport: PHONE},
  small: {colorScheme: 'light', viewport: SMALL_PHONE},
  tablet: {colorScheme: 'dark', viewport: {width: 820, height: 1180}},
};

const ANIMATION_DURATION_MS = 700;
const SAFE_AREA_INSETS = {top: 28, bottom: 24};

// `npm run screenshots` sets this. `npm test` only scans the light variant.
const outputDirectory = process.env.SCREENSHOT_DIRECTORY;

async function listSeriousViolations(page) {
  await page.addScriptTag({path: require.resolve('axe-core/axe.min.js')});
  const {violations} = await page.evaluate(() => window.axe.run());
  return violations
    .filter(({impact}) => ['serious', 'critical'].includes(impact))
    .flatMap(({id, nodes}) => nodes.map(node => `${id}: ${node.html}`));
}

/**
 * Declares a tour: `visitStates(page, capture)` walks through states and calls
 * `capture(name)` in each, which scans it for accessibility violations and
 * saves a screenshot.
 */
export function defineTour(title, appOptions, visitStates) {
  const variantNames = outputDirectory ? Object.keys(VARIANTS) : ['light'];
  test.each(variantNames)(`${title} is accessible (%s)`, async variantName => {
    const page = await openApp({
      ...appOptions,
      ...VARIANTS[variantName],
      deviceScaleFactor: outputDirectory ? 2 : 1,
      safeAreaInsets: SAFE_AREA_INSETS,
    });
    const violations = [];

    await visitStates(page, async name => {
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      if (outputDirectory) {
        await page.screenshot({
          path: `${outputDirectory}/${variantName}/${name}.png`,
        });
      }
      const stateViolations = await listSeriousViolations(page);
      violations.push(...stateViolations.map(text => `${name}: ${text}`));
    });

    expect(violations).toEqual([]);
  });
}
