// Positions are `[x, y]` in fractions of the drawing page's width and height.

export function getDrawingPage(page) {
  return page.getByRole('img', {name: /^Page, /});
}

export async function getStrokeCount(page) {
  const label = await getDrawingPage(page).getAttribute('aria-label');
  return Number(label.match(/\d+/)[0]);
}

export function chooseTool(page, name) {
  return page.getByRole('radio', {name, exact: true}).click();
}

/** Resolves to the viewport coordinates, `{x, y}`, of each of `positions`. */
export async function getViewportPoints(page, positions) {
  const box = await getDrawingPage(page).boundingBox();
  return positions.map(([x, y]) => ({
    x: box.x + x * box.width,
    y: box.y + y * box.height,
  }));
}

/** Presses at the first of `positions` and moves through the others. */
export async function pressAlong(page, positions) {
  const [start, ...laterPoints] = await getViewportPoints(page, positions);
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  for (const {x, y} of laterPoints) {
    await page.mouse.move(x, y);
  }
}

export async function drawStroke(page, positions) {
  await pressAlong(page, positions);
  await page.mouse.up();
}

/** Resolves to the path data of the finished ink inside `locator`. */
export function listInkPaths(locator) {
  return locator
    .getByTestId('ink')
    .evaluateAll(paths => paths.map(path => path.getAttribute('d')));
}
