import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMessageQueueState } from '../../hooks/chat/useMessageQueueState';
import { useThinkingLanguage } from '../../hooks/chat/useThinkingLanguage';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useVoicePhase } from '../../hooks/voice/useVoicePhase';
import { createStyles } from '../../theme/createStyles';
import { SPACING } from '../../theme/tokens';
import { Text } from '../ui/Text';
import { useChromeFontScaleLimit } from '../ui/useChromeFontScaleLimit';
import { HeaderOrb } from '../voice/HeaderOrb';
import { SpokenRepliesToggle } from '../voice/SpokenRepliesToggle';
import { AllowancePill } from './AllowancePill';

/** The width of the full idle status at font scale 1. */
const FULL_STATUS_WIDTH = 132;

export function ChatHeader(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const voicePhase = useVoicePhase();
  const isThinking = useThinkingLanguage() !== null;
  const fontScaleLimit = useChromeFontScaleLimit();
  const fontScale = Math.min(useWindowDimensions().fontScale, fontScaleLimit);
  const [titlesWidth, setTitlesWidth] = useState(Infinity);
  const idleStatus = titlesWidth >= FULL_STATUS_WIDTH * fontScale ? 'idle' : 'idleShort';
  const onlineStatus = useMessageQueueState(({ failure }) => failure === null) ? idleStatus : 'retrying';
  const restingStatus = useIsOnline() ? onlineStatus : 'offline';
  const textStatus = isThinking ? 'thinking' : restingStatus;

  return (
    <View style={[styles.header, { paddingTop: insets.top + SPACING.sm }]}>
      <HeaderOrb isThinking={isThinking} />
      <View onLayout={({ nativeEvent }) => setTitlesWidth(nativeEvent.layout.width)} style={styles.titles}>
        <Text role="heading" variant="section" numberOfLines={1} maxFontSizeMultiplier={fontScaleLimit}>
          {t('common.appName')}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={fontScaleLimit}>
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
