import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import BackButton from '../../components/header/back_button';
import {useTheme} from '../../theme';
import EditorScreen from '../editor/Editor';
import FoldersScreen from '../folders/Folders';
import DrawingScreen, {DRAWING_SCREEN_OPTIONS} from '../handwriting/Drawing';
import NotesScreen from '../notes/Notes';
import PhotoViewerScreen, {
  PHOTO_VIEWER_SCREEN_OPTIONS,
} from '../photos/PhotoViewer';
import SearchScreen from '../search/Search';
import SettingsScreen from '../settings/Settings';
import WidgetHelpScreen from '../settings/WidgetHelp';
import {usePendingLinks} from './use_pending_links';
import {useUnsavedPrompt} from './use_unsaved_prompt';

const Stack = createNativeStackNavigator();

const SCREEN_OPTIONS = {
  title: '',
  headerBackVisible: false,
  headerLeftBackgroundVisible: false,
  headerRightBackgroundVisible: false,
  headerShadowVisible: false,
  headerTitleAlign: 'center',
};

// In landscape, a notch or Android's buttons are at the sides.
function renderScreenLayout({children}) {
  return (
    <SafeAreaView edges={['left', 'right']} style={styles.screen}>
      {children}
    </SafeAreaView>
  );
}

function getBackOptions(title) {
  return {headerLeft: () => <BackButton title={title} />};
}

function getNavigationTheme({colors, isDark}) {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.accentText,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
  };
}

export default function RootStack() {
  const theme = useTheme();
  const navigationTheme = useMemo(() => getNavigationTheme(theme), [theme]);
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);

  usePendingLinks(navigationRef, isReady);
  useUnsavedPrompt(navigationRef);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{enabled: false}}
      onReady={() => setIsReady(true)}>
      <Stack.Navigator
        screenLayout={renderScreenLayout}
        screenOptions={{
          ...SCREEN_OPTIONS,
          statusBarStyle: theme.isDark ? 'light' : 'dark',
        }}>
        <Stack.Screen name="Folders" component={FoldersScreen} />
        <Stack.Screen
          name="Notes"
          component={NotesScreen}
          // A full-screen back swipe would compete with closing a swiped row.
          options={{fullScreenGestureEnabled: false}}
        />
        <Stack.Screen
          name="Editor"
          component={EditorScreen}
          options={getBackOptions()}
        />
        <Stack.Screen
          name="Drawing"
          component={DrawingScreen}
          options={DRAWING_SCREEN_OPTIONS}
        />
        <Stack.Screen
          name="PhotoViewer"
          component={PhotoViewerScreen}
          options={PHOTO_VIEWER_SCREEN_OPTIONS}
        />
        <Stack.Screen
          name="Search"
          component={SearchScreen}
          options={{headerShown: false, animation: 'fade'}}
        />
        <Stack.Screen
          name="Settings"
          component={SettingsScreen}
          options={getBackOptions('Folders')}
        />
        <Stack.Screen
          name="WidgetHelp"
          component={WidgetHelpScreen}
          options={getBackOptions('Settings')}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({screen: {flex: 1}});
