import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackUpCard } from '../../src/components/backup/BackUpCard';
import { RestoreCard } from '../../src/components/backup/RestoreCard';
import { MascotBubble } from '../../src/components/ui/MascotBubble';
import { Screen } from '../../src/components/ui/Screen';
import { ScreenHeader } from '../../src/components/ui/ScreenHeader';
import type { RootScreenProps } from '../navigation/routes';

export function BackupScreen({ navigation }: RootScreenProps<'Backup'>): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen header={<ScreenHeader title={t('data.title')} onBack={navigation.goBack} />}>
      <MascotBubble>{t('data.intro')}</MascotBubble>
      <BackUpCard />
      <RestoreCard />
    </Screen>
  );
}
