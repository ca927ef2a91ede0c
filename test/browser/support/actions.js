// What a user does and sees. Covered screens stay in the document, so each
// locator keeps to what is visible.

export function getButton(page, name) {
  return page.getByRole('button', {name, exact: true});
}

export function getText(page, text) {
  return page.getByText(text, {exact: true}).filter({visible: true});
}

/** Returns the list row whose title is `title`, in or out of select mode. */
export function getRow(page, title) {
  return page
    .locator('[role=button], [role=checkbox]')
    .filter({has: page.getByText(title, {exact: true})})
    .and(page.locator(`[aria-label^=${JSON.stringify(`${title}, `)}]`))
    .filter({visible: true});
}

export function getNoteInput(page) {
  return page.getByRole('textbox', {name: 'Note', exact: true});
}

export function pressButton(page, name) {
  return getButton(page, name).click();
}

/** Resolves to whether `locator` is visible, or becomes so within the timeout. */
export function isShown(locator) {
  return locator.waitFor().then(
    () => true,
    () => false,
  );
}

/** Calls `getValue` until its result equals `expected`, and fails if it never does. */
export async function waitForValue(getValue, expected) {
  const deadline = Date.now() + 10000;
  const isExpected = value =>
    JSON.stringify(value) === JSON.stringify(expected);
  let value = await getValue();
  while (!isExpected(value) && Date.now() < deadline) {
    await new Promise(resolve => setTimeout(resolve, 50));
    value = await getValue();
  }
  expect(value).toEqual(expected);
}

/** Resolves to the titles of the visible list's rows, from top to bottom. */
export function listRowTitles(page) {
  return page
    .getByTestId('row')
    .filter({visible: true})
    .evaluateAll(rows =>
      rows
        .sort(
          (first, second) =>
            first.getBoundingClientRect().y - second.getBoundingClientRect().y,
        )
        .map(row => row.innerText.split('\n')[0]),
    );
}

export function waitUntilSheetCloses(page) {
  return page.getByRole('dialog').waitFor({state: 'detached'});
}

export async function pressSheetButton(page, name) {
  await page.getByRole('dialog').getByRole('button', {name}).click();
  await waitUntilSheetCloses(page);
}

export function goBack(page) {
  return page
    .getByRole('button', {name: /^Back( to (Folders|Settings))?$/})
    .click();
}

export async function createFolder(page, name, colorName) {
  await pressButton(page, 'New folder');
  await page.getByRole('textbox', {name: 'Folder name'}).fill(name);
  if (colorName) {
    await page.getByRole('radio', {name: colorName}).click();
  }
  await pressSheetButton(page, 'Create folder');
}

/** Writes a note from the visible list's capture bar and returns to the list. */
export async function writeNote(page, body) {
  await pressButton(page, 'New note');
  await getNoteInput(page).fill(body);
  await goBack(page);
}

export async function chooseMenuItem(page, title) {
  await page.getByRole('menu').getByText(title, {exact: true}).click();
}

/** Long-presses the row `title` and chooses `itemTitle` from its menu. */
export async function chooseRowAction(page, title, itemTitle) {
  await getRow(page, title).click({button: 'right'});
  await chooseMenuItem(page, itemTitle);
}

export async function chooseSort(page, title) {
  await pressButton(page, 'Sort');
  await chooseMenuItem(page, title);
}

export async function selectRows(page, titles) {
  await pressButton(page, 'Select');
  for (const title of titles) {
    await getRow(page, title).click();
  }
}

/** Drags from the centre of `locator` by `offset`, `{x, y}` in points. */
export async function dragBy(page, locator, {x = 0, y = 0}) {
  await locator.hover();
  const box = await locator.boundingBox();
  const [startX, startY] = [box.x + box.width / 2, box.y + box.height / 2];
  await page.mouse.down();
  await page.waitForTimeout(200);
  await page.mouse.move(startX + x, startY + y, {steps: 20});
  await page.waitForTimeout(200);
  await page.mouse.up();
}

export function openLink(page, url) {
  return page.evaluate(link => window.jotfold.store.openLink(link), url);
}

export function setWritesFailing(page, isFailing) {
  return page.evaluate(value => {
    window.jotfold.services.database.shouldFailWrites = value;
  }, isFailing);
}

/** Sends the app to the background (false) or brings it back (true). */
export function setAppActive(page, isActive) {
  return page.evaluate(
    value => {
      Object.defineProperty(document, 'visibilityState', {
        value,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    isActive ? 'visible' : 'hidden',
  );
}
