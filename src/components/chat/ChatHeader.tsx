import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useThinkingLanguage } from '../../hooks/chat/useThinkingLanguage';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useVoicePhase } from '../../hooks/voice/useVoicePhase';
import { createStyles } from '../../theme/createStyles';
import { SPACING } from '../../theme/tokens';
import { Text } from '../ui/Text';
import { useWindowSizeClass } from '../ui/useWindowSizeClass';
import { HeaderOrb } from '../voice/HeaderOrb';
import { SpokenRepliesToggle } from '../voice/SpokenRepliesToggle';
import { AllowancePill } from './AllowancePill';

export function ChatHeader(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const voicePhase = useVoicePhase();
  const isThinking = useThinkingLanguage() !== null;
  const idleStatus = useWindowSizeClass().isNarrow ? 'idleShort' : 'idle';
  const restingStatus = useIsOnline() ? idleStatus : 'offline';
  const textStatus = isThinking ? 'thinking' : restingStatus;

  return (
    <View style={[styles.header, { paddingTop: insets.top + SPACING.sm }]}>
      <HeaderOrb isThinking={isThinking} />
      <View style={styles.titles}>
        <Text role="heading" variant="section" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {t('common.appName')}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {t(`chat.status.${voicePhase === 'idle' ? textStatus : voicePhase}`)}
        </Text>
      </View>
      <AllowancePill />
      <SpokenRepliesToggle />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: 10,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
  titles: { flex: 1, minWidth: 60, marginStart: 2 },
}));
