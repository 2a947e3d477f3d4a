import {createBottomTabNavigator, type BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';

import {useFeatures, type TabName, type TabRoutes} from '@core/registry';

import {renderScreenLayout} from './ScreenBoundary';
import {WaveTabBar} from './WaveTabBar';
import type {TabIcons} from './WaveTabBarItem';

const Tab = createBottomTabNavigator<TabRoutes>();

const TAB_ICONS: Record<TabName, TabIcons> = {
  Home: {active: 'home-variant', inactive: 'home-variant-outline'},
  Calls: {active: 'phone', inactive: 'phone-outline'},
  Messages: {active: 'message-text', inactive: 'message-text-outline'},
  Insights: {active: 'chart-box', inactive: 'chart-box-outline'},
  Settings: {active: 'cog', inactive: 'cog-outline'},
};
const TAB_NAMES = Object.keys(TAB_ICONS) as TabName[];

function renderTabBar(props: BottomTabBarProps) {
  return <WaveTabBar {...props} icons={TAB_ICONS} />;
}

export function TabNavigator() {
  const {t} = useTranslation();
  const features = useFeatures();

  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenOptions={{headerShown: false}}
      screenLayout={renderScreenLayout}>
      {TAB_NAMES.map(name => {
        const component = features.map(({tabRoots}) => tabRoots?.[name]).find(Boolean);
        // Messages mounts at once, so that it can set its unread badge before its first visit.
        const options = {title: t(`shell.tabs.${name}`), lazy: name !== 'Messages'};
        return component && <Tab.Screen key={name} {...{name, component, options}} />;
      })}
    </Tab.Navigator>
  );
}
