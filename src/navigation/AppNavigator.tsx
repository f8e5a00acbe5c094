import {
  DefaultTheme,
  type InitialState,
  NavigationContainer,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationProp,
} from '@react-navigation/native-stack';
import { Keyboard } from 'react-native';
import { WEBSITE_URL } from '../constants/appInfo';
import type { AppServices } from '../createAppServices';
import { useServices } from '../hooks/useServices';
import AboutScreen from '../screens/AboutScreen';
import EditorScreen from '../screens/EditorScreen';
import LibraryScreen from '../screens/LibraryScreen';
import LicensesScreen from '../screens/LicensesScreen';
import OverlayPermissionScreen from '../screens/OverlayPermissionScreen';
import SettingsScreen from '../screens/SettingsScreen';
import { useAppTheme } from '../theme';
import FocusObserver from './FocusObserver';

type AppRoutes = {
  Library: undefined;
  /** A null `scriptId` starts a new script. */
  Editor: { scriptId: string | null };
  OverlayPermission: { scriptId: string };
  Settings: undefined;
  About: undefined;
  Licenses: undefined;
};

type Navigation = Pick<
  NativeStackNavigationProp<AppRoutes>,
  'goBack' | 'isFocused' | 'navigate'
>;

const Stack = createNativeStackNavigator<AppRoutes>();

/** Reopens the editor if the Activity or the process ended while it was open. */
function buildInitialState({ drafts, preferences }: AppServices): InitialState {
  const scriptId = preferences.getState().app.lastOpenedScriptId;
  const wasEditing = scriptId !== null || drafts.hasUnsavedNewScript();
  const editorRoutes = wasEditing
    ? [{ name: 'Editor', params: { scriptId } }]
    : [];
  return { routes: [{ name: 'Library' }, ...editorRoutes] };
}

/** The focus check keeps a double tap from closing two screens. */
function closeScreen(navigation: Navigation): void {
  if (navigation.isFocused()) {
    navigation.goBack();
  }
}

export default function AppNavigator() {
  const services = useServices();
  const { colors, isDark } = useAppTheme();

  const openPrompter = async (navigation: Navigation, scriptId: string) => {
    Keyboard.dismiss();
    if (
      (await services.overlay.startOverlay(scriptId)) === 'permissionRequired'
    ) {
      navigation.navigate('OverlayPermission', { scriptId });
    }
  };

  return (
    <NavigationContainer
      initialState={buildInitialState(services)}
      theme={{
        ...DefaultTheme,
        dark: isDark,
        colors: { ...DefaultTheme.colors, background: colors.background },
      }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: 'slide_from_right' }}
      >
        <Stack.Screen name="Library">
          {({ navigation }) => (
            <FocusObserver>
              {isFocused => (
                <LibraryScreen
                  isFocused={isFocused}
                  onCreateScript={() =>
                    navigation.navigate('Editor', { scriptId: null })
                  }
                  onOpenScript={scriptId =>
                    navigation.navigate('Editor', { scriptId })
                  }
                  onOpenPrompter={scriptId =>
                    openPrompter(navigation, scriptId)
                  }
                  onOpenSettings={() => navigation.navigate('Settings')}
                  onOpenAbout={() => navigation.navigate('About')}
                />
              )}
            </FocusObserver>
          )}
        </Stack.Screen>
        <Stack.Screen name="Editor">
          {({ navigation, route }) => (
            <EditorScreen
              key={route.params.scriptId}
              scriptId={route.params.scriptId}
              onBack={() => closeScreen(navigation)}
              onOpenPrompter={scriptId => openPrompter(navigation, scriptId)}
            />
          )}
        </Stack.Screen>
        <Stack.Screen name="OverlayPermission">
          {({ navigation, route }) => (
            <OverlayPermissionScreen
              scriptId={route.params.scriptId}
              onBack={() => closeScreen(navigation)}
            />
          )}
        </Stack.Screen>
        <Stack.Screen name="Settings">
          {({ navigation }) => (
            <FocusObserver>
              {isFocused => (
                <SettingsScreen
                  isFocused={isFocused}
                  onBack={() => closeScreen(navigation)}
                  onOpenAbout={() => navigation.navigate('About')}
                />
              )}
            </FocusObserver>
          )}
        </Stack.Screen>
        <Stack.Screen name="About">
          {({ navigation }) => (
            <AboutScreen
              websiteUrl={WEBSITE_URL}
              onBack={() => closeScreen(navigation)}
              onOpenLicenses={() => navigation.navigate('Licenses')}
            />
          )}
        </Stack.Screen>
        <Stack.Screen name="Licenses">
          {({ navigation }) => (
            <LicensesScreen onBack={() => closeScreen(navigation)} />
          )}
        </Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
