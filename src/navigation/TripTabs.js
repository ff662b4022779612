import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/base/Icon.js';
import { EmergencyScreen } from '../screens/EmergencyScreen.js';
import { MembersScreen } from '../screens/MembersScreen.js';
import { TimelineScreen } from '../screens/TimelineScreen.js';
import { WishlistScreen } from '../screens/WishlistScreen.js';
import { colors } from '../styles/tokens.js';

const Tab = createBottomTabNavigator();

const TAB_BAR_HEIGHT = 60;

function getTabOptions(title, icon) {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused, color }) => (
      <Icon name={focused ? icon : `${icon}-outline`} size={24} color={color} />
    ),
  };
}

export function TripTabs() {
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      backBehavior="none"
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarLabelStyle: { fontSize: 11, fontWeight: '500' },
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          paddingTop: 4,
          borderTopColor: colors.border,
        },
      }}
    >
      <Tab.Screen
        name="Timeline"
        component={TimelineScreen}
        options={getTabOptions('Timeline', 'git-commit')}
      />
      <Tab.Screen
        name="Wishlist"
        component={WishlistScreen}
        options={getTabOptions('Wishlist', 'heart')}
      />
      <Tab.Screen
        name="Members"
        component={MembersScreen}
        options={getTabOptions('Members', 'people')}
      />
      <Tab.Screen
        name="TripEmergency"
        component={EmergencyScreen}
        options={getTabOptions('Emergency', 'medkit')}
      />
    </Tab.Navigator>
  );
}
