import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../hooks/useSettings';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { useVoiceController } from '../../hooks/voice/useVoiceController';
import { IconButton } from '../ui/IconButton';

export function SpokenRepliesToggle(): ReactNode {
  const { t } = useTranslation();
  const { dispatch } = useVoiceController();
  const isEnabled = useSettings((settings) => settings.spokenReplies);
  const updateSettings = useUpdateSettings();

  function toggleSpokenReplies(): void {
    // Speech stops without waiting for the setting to be stored.
    dispatch({ type: 'mute' });
    updateSettings.mutate({ spokenReplies: !isEnabled });
  }

  return (
    <IconButton
      icon={isEnabled ? 'volume-high-outline' : 'volume-mute-outline'}
      color={isEnabled ? 'text' : 'textSecondary'}
      label={t(isEnabled ? 'voice.turnOffSpokenReplies' : 'voice.turnOnSpokenReplies')}
      onPress={toggleSpokenReplies}
    />
  );
}
