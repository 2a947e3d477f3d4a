import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import {CommonActions, useNavigation} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {useCallback} from 'react';

/** The navigation layer declares RootParamList from the route types that the features export. */
export type RouteName = keyof ReactNavigation.RootParamList;
export type RouteParams = {[Name in RouteName]: ReactNavigation.RootParamList[Name]};
export type RouteProps<Name extends RouteName> = NativeStackScreenProps<RouteParams, Name>;

export type TabRoutes = {
  Home: undefined;
  /** callId opens that call's sheet in the live segment. */
  Calls: {segment?: string; callId?: string} | undefined;
  Messages: {segment?: string} | undefined;
  Insights: undefined;
  Settings: undefined;
};
export type TabName = keyof TabRoutes;
export type TabScreenProps<Name extends TabName> = BottomTabScreenProps<TabRoutes, Name>;

/** A serializable destination. */
export type RouteLink = {
  [Name in RouteName]: undefined extends RouteParams[Name]
    ? {name: Name; params?: RouteParams[Name]}
    : {name: Name; params: RouteParams[Name]};
}[RouteName];

/** Returns a stable function that opens a route, or returns to it if it is already in the stack. */
export function useOpenRoute(): (link: RouteLink) => void {
  const navigation = useNavigation();
  return useCallback(
    ({name, params}) => navigation.dispatch(CommonActions.navigate(name, params, {pop: true})),
    [navigation],
  );
}
