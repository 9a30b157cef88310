import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Mascot } from '../../src/components/ui/Mascot';
import { createStyles } from '../../src/theme/createStyles';
import { useTheme } from '../../src/theme/theme';

/** Equals the splash screen's `imageWidth` in app.json, so the mascot does not move when the splash hides. */
const MASCOT_SIZE = 140;

/** It shows no text, because it also renders before the fonts have loaded. */
export function LaunchScreen(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <View accessible aria-busy aria-label={t('common.loading')} style={styles.screen}>
      <Mascot mood="happy" size={MASCOT_SIZE} />
      <ActivityIndicator color={colors.primary} style={styles.spinner} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.background },
  spinner: { position: 'absolute', bottom: '25%' },
}));
