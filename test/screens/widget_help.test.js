import {fireEvent, screen} from '@testing-library/react-native';
import FakeWidgetBridge from '../fakes/FakeWidgetBridge';
import {renderApp} from '../support/render';

test.each([
  ['ios', /tap Edit Widget/],
  ['android', /drag its edges/],
])('the widget help shows the steps for %s', async (platform, expectedText) => {
  const widgetBridge = Object.assign(new FakeWidgetBridge(), {platform});
  await renderApp({widgetBridge});

  fireEvent.press(await screen.findByLabelText('Settings'));
  fireEvent.press(await screen.findByText('How to add a widget'));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
