import {AppState, Linking} from 'react-native';
import SimpleToast from 'react-native-simple-toast';
import Links from '../../src/api/Links';
import Toast from '../../src/api/Toast';

jest.mock('react-native-simple-toast', () => ({
  show: jest.fn(),
  SHORT: 0,
  LONG: 1,
}));

beforeEach(() => jest.clearAllMocks());

describe('Toast', () => {
  test('shows a message at once while the app is active', () => {
    AppState.currentState = 'active';

    new Toast().show('Copied');

    expect(SimpleToast.show.mock.calls).toEqual([
      ['Copied', SimpleToast.SHORT],
    ]);
  });

  test('holds a cold-start message until the app is active', () => {
    AppState.currentState = 'inactive';
    new Toast().show('Item not found');
    expect(SimpleToast.show).not.toHaveBeenCalled();

    AppState.currentState = 'active';
    AppState.addEventListener.mock.lastCall[1]('active');

    expect(SimpleToast.show.mock.calls).toEqual([
      ['Item not found', SimpleToast.SHORT],
    ]);
  });
});

test('Links reports the launch link and later ones', async () => {
  const launchUrl = Promise.resolve('jotfold://new');
  Linking.getInitialURL.mockReturnValue(launchUrl);
  const urls = [];

  new Links().subscribe(url => urls.push(url));
  await launchUrl;
  Linking.addEventListener.mock.lastCall[1]({url: 'jotfold://'});

  expect(urls).toEqual(['jotfold://new', 'jotfold://']);
});
