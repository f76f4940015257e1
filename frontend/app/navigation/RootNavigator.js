import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { container } from '../../src/context/navigation';
import { usePalette } from '../../src/context/theme';
import { useDestination } from '../../src/hooks/useDestination';
import { useSessionPhase, useUid } from '../../src/hooks/useSession';
import { LaterBackgroundWork, LaterScreen } from './laterScreens';
import { linkingIn } from './linking';
import { ROUTES, routesFor } from './routes';
import { TabNavigator } from './TabNavigator';
import { TAB_ICONS } from './tabs';

// On by default on phones. In a browser it takes the tabs that are out of view off the page.
if (Platform.OS === 'web') enableScreens();

const Stack = createNativeStackNavigator();

function open({ screen, params }) {
  if (screen in TAB_ICONS) container.navigate('Tabs', { screen, params }, { pop: true });
  else if (screen in ROUTES) container.navigate(screen, params);
}

export function RootNavigator() {
  const phase = useSessionPhase();
  const uid = useUid();
  const palette = usePalette();
  const linking = useMemo(() => linkingIn(phase), [phase]);
  const [hasTabs, setHasTabs] = useState(false);
  const noteState = () => setHasTabs(container.getRootState().routes[0].name === 'Tabs');
  const theme = {
    ...DefaultTheme,
    dark: palette.scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: palette.page },
  };

  useDestination(hasTabs && phase === 'signedIn', open);

  return (
    <NavigationContainer
      ref={container}
      linking={linking}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={noteState}
      onStateChange={noteState}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Group navigationKey={`${phase} ${uid}`}>
          {phase === 'signedIn' && <Stack.Screen name="Tabs" component={TabNavigator} />}
          {routesFor(phase).map((name) => (
            <Stack.Screen key={name} name={name} component={LaterScreen} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
      {phase === 'signedIn' && <LaterBackgroundWork key={uid} />}
    </NavigationContainer>
  );
}
