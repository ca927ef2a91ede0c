import {getText, goBack, pressButton} from '../support/actions';
import {defineTour} from '../support/screenshots';

defineTour('Widget help', {}, async (page, capture) => {
  await pressButton(page, 'Settings');
  await pressButton(page, 'How to add a widget');
  await capture('widget-help-ios');

  await goBack(page);
  await page.evaluate(() => {
    window.jotfold.services.widgetBridge.platform = 'android';
  });
  await pressButton(page, 'How to add a widget');
  await getText(page, 'Looking for an older note?').scrollIntoViewIfNeeded();
  await capture('widget-help-android');
});
