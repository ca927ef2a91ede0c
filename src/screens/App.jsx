import {observer} from 'mobx-react-lite';
import {StyleSheet, useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import ErrorBoundary from '../components/error_boundary';
import {StoreContext} from '../components/hooks/use_store';
import SheetHost from '../components/sheets/sheet_host';
import {ThemeContext, THEMES} from '../theme';
import RootStack from './stacks/RootStack';
import StartFailureScreen from './startup/StartFailure';
import {useAppLifecycle} from './startup/use_app_lifecycle';

/** The root component. `store` carries the services of the entry point that created it. */
function App({store}) {
  const systemScheme = useColorScheme();
  useAppLifecycle(store);

  // The launch screen stays until the stored theme and the folders are read.
  if (store.startState === 'starting') {
    return null;
  }

  const theme =
    THEMES[store.settings.theme] ?? THEMES[systemScheme] ?? THEMES.light;
  return (
    <StoreContext value={store}>
      <ThemeContext value={theme}>
        <GestureHandlerRootView
          style={[styles.root, {backgroundColor: theme.colors.background}]}>
          <SafeAreaProvider>
            <KeyboardProvider>
              <ErrorBoundary>
                {store.startState === 'ready' ? (
                  <SheetHost>
                    <RootStack />
                  </SheetHost>
                ) : (
                  <StartFailureScreen
                    startState={store.startState}
                    onRetry={() => store.start()}
                  />
                )}
              </ErrorBoundary>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </ThemeContext>
    </StoreContext>
  );
}

export default observer(App);

const styles = StyleSheet.create({root: {flex: 1}});
