import {createNavigationContainerRef, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ComponentType, PropsWithChildren} from 'react';

import type {AppFeature} from '@core/registry';
import {useAppSelector} from '@core/store';
import {WorkspaceProvider} from '@core/workspace';

import type {AppFixtureOptions} from './createAppFixture';
import {renderWithFixture} from './renderWithFixture';
import {AppProviders} from '../../../src/AppProviders';

const Stack = createNativeStackNavigator();

export interface RenderScreenOptions extends AppFixtureOptions {
  params?: object;
  /** The features whose reducers and slots the screen needs. */
  features?: AppFeature[];
}

function PreviousScreen() {
  return null;
}

function OpenWorkspace({children}: PropsWithChildren) {
  const {account, claims} = useAppSelector(state => state.session);
  if (!account || !claims) {
    return null;
  }
  return (
    <WorkspaceProvider userId={account.id} claims={claims} renderFallback={() => null}>
      {children}
    </WorkspaceProvider>
  );
}

/**
 * Renders one screen, pushed over an empty one, inside the app's providers. Navigation to any other
 * route is recorded in openedRoutes.
 */
export async function renderScreen<Props>(
  component: ComponentType<Props>,
  {params, features = [], ...options}: RenderScreenOptions = {},
) {
  const navigationRef = createNavigationContainerRef();
  const openedRoutes: unknown[] = [];
  const navigator = (
    <NavigationContainer
      ref={navigationRef}
      initialState={{routes: [{name: 'Previous'}, {name: 'Subject', params}]}}
      onUnhandledAction={({payload}) => {
        const route = payload as {name: string; params?: object};
        openedRoutes.push({name: route.name, params: route.params});
      }}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen name="Previous" component={PreviousScreen} />
        <Stack.Screen name="Subject" component={component as ComponentType} />
      </Stack.Navigator>
    </NavigationContainer>
  );
  const needsWorkspace = (options.session ?? 'member') === 'member';
  const result = await renderWithFixture(
    fixture => (
      <AppProviders {...fixture} features={features}>
        {needsWorkspace ? <OpenWorkspace>{navigator}</OpenWorkspace> : navigator}
      </AppProviders>
    ),
    options,
  );
  return {...result, openedRoutes, isScreenClosed: () => !navigationRef.canGoBack()};
}

/** Renders a hook inside the app's providers. result.current is its latest return value. */
export async function renderAppHook<Result>(useHook: () => Result, options?: RenderScreenOptions) {
  const result = {current: undefined as Result};

  function HookHost() {
    result.current = useHook();
    return null;
  }

  return {...(await renderScreen(HookHost, options)), result};
}
