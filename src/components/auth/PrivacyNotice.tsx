import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const STATEMENTS = [
  { key: 'onDevice', icon: 'phone-portrait-outline' },
  { key: 'processing', icon: 'shield-checkmark-outline' },
] as const;

export function PrivacyNotice(): ReactNode {
  const { t } = useTranslation();

  return STATEMENTS.map(({ key, icon }) => (
    <View key={key} style={styles.row}>
      <Icon name={icon} size={18} color="primary" />
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {t(`auth.privacy.${key}`)}
      </Text>
    </View>
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1 },
});
