import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { LocalDate, Month } from '../../domain/calendar';

export type TabParamList = {
  Home: undefined;
  /** `month` is selected, and any search is cleared. */
  Activity: { month: Month } | undefined;
  /** `draft` prefills the composer. */
  Chat: { draft?: string } | undefined;
  Reports: undefined;
  Groups: undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** Without `transactionId`, the form adds an entry, dated `date` when given. */
  EditTransaction: { transactionId?: string; date?: LocalDate; type?: 'income' } | undefined;
  DayDetail: { date: LocalDate };
  CategoryEntries: { month: Month; categoryId: string };
  GroupDetail: { groupId: string };
  /** Without `splitExpenseId`, the form adds an expense. */
  EditSplitExpense: { groupId: string; splitExpenseId?: string };
  Settings: undefined;
  BudgetSettings: undefined;
  Categories: undefined;
  Backup: undefined;
  DeleteAccount: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<RootStackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  RootScreenProps<'Tabs'>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
