import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AccountSection } from '../../src/components/settings/AccountSection';
import { BudgetSection } from '../../src/components/settings/BudgetSection';
import { DataSection } from '../../src/components/settings/DataSection';
import { NotificationSection } from '../../src/components/settings/NotificationSection';
import { PreferenceSections } from '../../src/components/settings/PreferenceSections';
import { Screen } from '../../src/components/ui/Screen';
import { ScreenHeader } from '../../src/components/ui/ScreenHeader';
import { SPACING } from '../../src/theme/tokens';
import type { RootScreenProps } from '../navigation/routes';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen
      header={<ScreenHeader title={t('settings.title')} onBack={navigation.goBack} />}
      contentStyle={styles.content}
    >
      <BudgetSection
        onOpenBudget={() => navigation.navigate('BudgetSettings')}
        onOpenCategories={() => navigation.navigate('Categories')}
      />
      <PreferenceSections />
      <NotificationSection />
      <DataSection onOpenBackup={() => navigation.navigate('Backup')} />
      <AccountSection onOpenDeleteAccount={() => navigation.navigate('DeleteAccount')} />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.lg } });
