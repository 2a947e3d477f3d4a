import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useState, type PropsWithChildren} from 'react';

import {useAccessibleScreens, type ScreenAccess} from '@core/registry';
import {useNavigationTheme} from '@shared/theme';

import type {AppRoutes} from './routes';
import {renderScreenLayout} from './ScreenBoundary';
import {TabNavigator} from './TabNavigator';
import {targetGoBackAtSource} from './targetGoBackAtSource';

const Stack = createNativeStackNavigator<AppRoutes>();

/** A modal is a card too, because iOS cannot show dialogs and toasts over a native modal. */
const PRESENTATION_OPTIONS = {
  // From iOS 26 the default gesture starts anywhere, and would take over a chart or waveform drag.
  card: {fullScreenGestureEnabled: false},
  modal: {animation: 'slide_from_bottom', gestureEnabled: false},
} as const;

/** The screens that access allows, starting at the first. Children mount once it can navigate. */
export function FeatureStack({access, children}: PropsWithChildren<{access: ScreenAccess}>) {
  const theme = useNavigationTheme();
  const screens = useAccessibleScreens(access);
  const [isReady, setIsReady] = useState(false);
  const hasTabs = access !== 'signedOut' && access !== 'signedIn';

  return (
    <NavigationContainer theme={theme} onReady={() => setIsReady(true)}>
      <Stack.Navigator
        screenOptions={{headerShown: false}}
        screenLayout={renderScreenLayout}
        UNSTABLE_router={targetGoBackAtSource}>
        {hasTabs && <Stack.Screen name="Tabs" component={TabNavigator} />}
        {screens.map(({name, component, presentation = 'card'}) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={PRESENTATION_OPTIONS[presentation]}
          />
        ))}
      </Stack.Navigator>
      {isReady && children}
    </NavigationContainer>
  );
}
