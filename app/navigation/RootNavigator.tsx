import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactNode } from 'react';

import { useSettings } from '../../src/hooks/useSettings';
import { useTheme } from '../../src/theme/theme';
import { BackupScreen } from '../screens/BackupScreen';
import { BudgetSettingsScreen } from '../screens/BudgetSettingsScreen';
import { CategoriesScreen } from '../screens/CategoriesScreen';
import { CategoryEntriesScreen } from '../screens/CategoryEntriesScreen';
import { DayDetailScreen } from '../screens/DayDetailScreen';
import { DeleteAccountScreen } from '../screens/DeleteAccountScreen';
import { EditSplitExpenseScreen } from '../screens/EditSplitExpenseScreen';
import { EditTransactionScreen } from '../screens/EditTransactionScreen';
import { GroupDetailScreen } from '../screens/GroupDetailScreen';
import { OnboardingScreen } from '../screens/OnboardingScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

function useNavigationTheme(): Theme {
  const { isDark, colors } = useTheme();
  return useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [isDark, colors]);
}

export function RootNavigator(): ReactNode {
  const isOnboarded = useSettings((settings) => settings.isOnboarded);
  const { isRtl } = useTheme();
  const navigationTheme = useNavigationTheme();

  return (
    <NavigationContainer theme={navigationTheme} direction={isRtl ? 'rtl' : 'ltr'}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isOnboarded ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="EditTransaction" component={EditTransactionScreen} />
            <Stack.Screen name="DayDetail" component={DayDetailScreen} />
            <Stack.Screen name="CategoryEntries" component={CategoryEntriesScreen} />
            <Stack.Screen name="GroupDetail" component={GroupDetailScreen} />
            <Stack.Screen name="EditSplitExpense" component={EditSplitExpenseScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="BudgetSettings" component={BudgetSettingsScreen} />
            <Stack.Screen name="Categories" component={CategoriesScreen} />
            <Stack.Screen name="Backup" component={BackupScreen} />
            <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
