import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ComponentType, ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { AlertHealthScreen } from '@/screens/alert-health';
import { DebtDetailScreen } from '@/screens/debt-detail';
import { DebtsScreen } from '@/screens/debts';
import { GarageScreen } from '@/screens/garage';
import { HomeScreen } from '@/screens/home';
import { MoreScreen } from '@/screens/more';
import { ReminderDetailScreen } from '@/screens/reminder-detail';
import { ReminderEditorScreen } from '@/screens/reminder-editor';
import { RemindersScreen } from '@/screens/reminders';
import { RentScreen } from '@/screens/rent';
import { SettingsScreen } from '@/screens/settings';
import { StatisticsEntriesScreen, StatisticsScreen } from '@/screens/statistics';
import { TemplatePickerScreen } from '@/screens/template-picker';
import { TenantLedgerScreen } from '@/screens/tenant-ledger';
import { VehicleDetailScreen } from '@/screens/vehicle-detail';
import { useIsInView } from '@/shared/hooks';
import { rootNavigator, type Routes, type ScreenProps, type Tab, TABS } from '@/shared/navigation';
import { usePalette, useScheme } from '@/shared/theme';
import { BottomTabs } from '@/widgets/bottom-tabs';

// Functions, so that a screen's code is not evaluated until it is first opened.
const SCREENS: { [Name in keyof Routes]: () => ComponentType<ScreenProps<Name>> } = {
  Home: () => HomeScreen,
  Reminders: () => RemindersScreen,
  Garage: () => GarageScreen,
  Rent: () => RentScreen,
  More: () => MoreScreen,
  TemplatePicker: () => TemplatePickerScreen,
  ReminderEditor: () => ReminderEditorScreen,
  ReminderDetail: () => ReminderDetailScreen,
  VehicleDetail: () => VehicleDetailScreen,
  TenantLedger: () => TenantLedgerScreen,
  Debts: () => DebtsScreen,
  DebtDetail: () => DebtDetailScreen,
  Statistics: () => StatisticsScreen,
  StatisticsEntries: () => StatisticsEntriesScreen,
  AlertHealth: () => AlertHealthScreen,
  Settings: () => SettingsScreen,
};

const FIRST_SCREENS: Record<Tab, keyof Routes> = {
  HomeTab: 'Home',
  RemindersTab: 'Reminders',
  GarageTab: 'Garage',
  RentTab: 'Rent',
  MoreTab: 'More',
};

const Tabs = createBottomTabNavigator<Record<Tab, undefined>>();
const Stack = createStackNavigator<Routes>();

/**
 * A browser gives a detached screen no size, and its list then forgets how far it was scrolled. So
 * there a covered screen stays attached, and this keeps it out of sight and of the keyboard's reach.
 */
function HiddenWhileCovered({ children }: { children: ReactElement }): ReactElement {
  return <View className={`flex-1 ${useIsInView() ? '' : 'web:invisible'}`}>{children}</View>;
}

function TabStack({ tab }: { tab: Tab }): ReactElement {
  const isStill = useReducedMotion() || Platform.OS === 'web';
  return (
    <Stack.Navigator
      initialRouteName={FIRST_SCREENS[tab]}
      screenLayout={({ children }) => <HiddenWhileCovered>{children}</HiddenWhileCovered>}
      screenOptions={{
        headerShown: false,
        ...(Platform.OS === 'web' && { detachPreviousScreen: false }),
        cardStyle: { flex: 1 },
        animation: isStill ? 'none' : 'default',
      }}
    >
      {(Object.keys(SCREENS) as (keyof Routes)[]).map((name) => (
        <Stack.Screen key={name} name={name} getComponent={SCREENS[name] as () => ComponentType} />
      ))}
    </Stack.Navigator>
  );
}

export function Navigation(): ReactElement {
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const { canvas } = usePalette();
  return (
    <NavigationContainer
      ref={rootNavigator}
      theme={{ ...base, colors: { ...base.colors, background: canvas } }}
      documentTitle={{ enabled: false }}
    >
      <Tabs.Navigator
        detachInactiveScreens
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <BottomTabs {...props} />}
      >
        {TABS.map((tab) => (
          <Tabs.Screen key={tab} name={tab}>
            {() => <TabStack tab={tab} />}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
    </NavigationContainer>
  );
}
