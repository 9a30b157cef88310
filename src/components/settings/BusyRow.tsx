import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '../../theme/theme';
import type { IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

interface BusyRowProps {
  icon: IconName;
  title: string;
  isBusy: boolean;
  onPress: () => void;
}

/** A row whose action takes a while. While `isBusy`, it shows a spinner and ignores presses. */
export function BusyRow({ isBusy, ...rowProps }: BusyRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const spinner = <ActivityIndicator color={colors.primary} accessibilityLabel={t('common.loading')} />;
  return <ListRow {...rowProps} disabled={isBusy} trailing={isBusy ? spinner : undefined} />;
}
