import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Icon from '../../components/Icon';
import Touch from '../../components/Touch';
import { t } from '../../constants/i18n';
import { colors, fonts } from '../../constants/theme';
import { keepOfflineCopies } from '../../services/offlineCopies';
import MapHome from '../ride/MapHome';
import Profile from '../settings/Profile';
import History from '../trips/History';
import Bonuses from '../wallet/Bonuses';

const Tabs = createBottomTabNavigator();

const BAR_HEIGHT = 56;

const TABS = [
  { name: 'Map', icon: 'map', component: MapHome },
  { name: 'History', icon: 'time', component: History },
  { name: 'Bonuses', icon: 'gift', component: Bonuses },
  { name: 'Profile', icon: 'person', component: Profile },
];

// The library's own button does not show a press, except on Android.
const tabButton = ({ href, hoverEffect, pressOpacity, android_ripple, ...props }) => (
  <Touch {...props} />
);

export default function HomeTabs() {
  const { bottom } = useSafeAreaInsets();
  useEffect(() => keepOfflineCopies(), []);
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarButton: tabButton,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.secondary,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
        tabBarStyle: {
          height: BAR_HEIGHT + bottom,
          borderTopColor: colors.hairline,
          backgroundColor: colors.card,
        },
      }}
    >
      {TABS.map(({ name, icon, component }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(`tabs.${name}`),
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                tone={focused ? 'accent' : 'secondary'}
              />
            ),
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}
