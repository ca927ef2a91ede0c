import {act, render} from '@testing-library/react-native';
import {createElement} from 'react';
import {View} from 'react-native';
import App from '../../src/screens/App';
import {createRootStore} from '../../src/stores/RootStore';
import FakeMenu from '../fakes/FakeMenu';
import {createFakeServices} from '../fakes/services';

/** Renders the whole app with React Native's components, on fake services. */
export async function renderApp(serviceOverrides) {
  const services = await createFakeServices({
    Menu: FakeMenu,
    DatePicker: View,
    ...serviceOverrides,
  });
  const store = createRootStore(services);
  render(createElement(App, {store}));
  await act(() => store.start());
  // The Folder list reads its rows again when it mounts.
  await act(() => store.folders.list.load());
  return {store, services};
}
