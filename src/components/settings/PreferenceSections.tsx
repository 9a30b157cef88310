import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { VOICE_LANGUAGES } from '../../../domain/api/transcribe';
import { THEME_PREFERENCES } from '../../../domain/settings';
import { LANGUAGES } from '../../../domain/text';
import { useSettings } from '../../hooks/useSettings';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { ListGroup } from '../ui/ListGroup';
import { ChoiceRow } from './ChoiceRow';
import { SwitchRow } from './SwitchRow';

export function PreferenceSections(): ReactNode {
  const { t } = useTranslation();
  const current = useSettings((settings) => settings);
  const { mutate: updateSettings } = useUpdateSettings();

  return (
    <>
      <ListGroup title={t('settings.sections.preferences')}>
        <SwitchRow
          icon="volume-high-outline"
          title={t('settings.spokenReplies')}
          value={current.spokenReplies}
          onChange={(spokenReplies) => updateSettings({ spokenReplies })}
        />
        <ChoiceRow
          icon="mic-outline"
          title={t('settings.voiceLanguage')}
          value={current.voiceLang}
          options={VOICE_LANGUAGES}
          getLabel={(option) => (option === 'auto' ? t('settings.autoLanguage') : t(`common.languages.${option}`))}
          onChange={(voiceLang) => updateSettings({ voiceLang })}
        />
        <ChoiceRow
          icon="language-outline"
          title={t('settings.appLanguage')}
          value={current.language}
          options={LANGUAGES}
          getLabel={(option) => t(`common.languages.${option}`)}
          onChange={(language) => updateSettings({ language })}
        />
      </ListGroup>
      <ListGroup title={t('settings.sections.appearance')}>
        <ChoiceRow
          icon="contrast-outline"
          title={t('settings.theme')}
          value={current.theme}
          options={THEME_PREFERENCES}
          getLabel={(option) => t(`settings.themes.${option}`)}
          onChange={(theme) => updateSettings({ theme })}
        />
      </ListGroup>
    </>
  );
}
