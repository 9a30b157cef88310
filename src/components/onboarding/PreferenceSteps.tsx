import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGES } from '../../../domain/text';
import { useSettings } from '../../hooks/useSettings';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { isolateLtr, isolateRtl } from '../../locales/bidi';
import { CurrencyPicker, listCurrencyOptions } from '../common/CurrencyPicker';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { MascotBubble } from '../ui/MascotBubble';
import { OptionCard } from '../ui/OptionCard';
import { Switch } from '../ui/Switch';
import { Text } from '../ui/Text';
import { useWindowSizeClass } from '../ui/useWindowSizeClass';
import { OnboardingStep, type StepProps } from './OnboardingStep';

const SUGGESTED_CURRENCY_COUNT = 7;

export function LanguageStep(stepProps: StepProps): ReactNode {
  const { t } = useTranslation();
  const { isShort } = useWindowSizeClass();
  const selectedLanguage = useSettings((settings) => settings.language);
  const { mutate: updateSettings } = useUpdateSettings();
  const title = t('onboarding.language.title');
  const message = t('onboarding.language.message');

  return (
    <OnboardingStep {...stepProps} title={isShort ? title : undefined}>
      {isShort ? (
        <MascotBubble mood="happy">{message}</MascotBubble>
      ) : (
        <EmptyState mood="happy" title={title} message={message} />
      )}
      {LANGUAGES.map((language) => (
        <OptionCard
          key={language}
          icon="chatbubble-ellipses"
          title={t(`common.languages.${language}`)}
          subtitle={(language === 'ar' ? isolateRtl : isolateLtr)(t(`onboarding.language.examples.${language}`))}
          isSelected={language === selectedLanguage}
          onPress={() => updateSettings({ language })}
        />
      ))}
      <Text variant="caption" color="textSecondary" align="center">
        {t('onboarding.language.note')}
      </Text>
    </OnboardingStep>
  );
}

export function CurrencyStep(stepProps: StepProps): ReactNode {
  const { t } = useTranslation();
  const language = useSettings((settings) => settings.language);
  const selectedCurrency = useSettings((settings) => settings.currency);
  const { mutate: updateSettings } = useUpdateSettings();
  // The device's currency, until the user picks another from the full list.
  const [firstCurrency, setFirstCurrency] = useState(selectedCurrency);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const suggestions = listCurrencyOptions(firstCurrency, language).slice(0, SUGGESTED_CURRENCY_COUNT);

  return (
    <OnboardingStep {...stepProps} title={t('onboarding.currency.title')}>
      <Button
        icon="search"
        variant="neutral"
        label={t('onboarding.currency.searchAll')}
        onPress={() => setIsPickerVisible(true)}
      />
      <ListGroup>
        {suggestions.map(({ value, label, detail }) => (
          <ListRow
            key={value}
            title={label}
            value={detail}
            isSelected={value === selectedCurrency}
            onPress={() => updateSettings({ currency: value })}
          />
        ))}
      </ListGroup>
      <CurrencyPicker
        isVisible={isPickerVisible}
        value={selectedCurrency}
        onSelect={(currency) => updateSettings({ currency }, { onSuccess: () => setFirstCurrency(currency) })}
        onClose={() => setIsPickerVisible(false)}
      />
    </OnboardingStep>
  );
}

export function SpokenRepliesStep(stepProps: StepProps & { isSaving: boolean }): ReactNode {
  const { t } = useTranslation();
  const isEnabled = useSettings((settings) => settings.spokenReplies);
  const { mutate: updateSettings } = useUpdateSettings();
  const label = t('onboarding.spokenReplies.toggle');

  return (
    <OnboardingStep {...stepProps}>
      <EmptyState
        mood={isEnabled ? 'celebrate' : 'neutral'}
        title={t('onboarding.spokenReplies.title')}
        message={t('onboarding.spokenReplies.message')}
      />
      <ListGroup>
        <ListRow
          icon={isEnabled ? 'volume-high-outline' : 'volume-mute-outline'}
          title={label}
          trailing={
            <Switch
              label={label}
              value={isEnabled}
              onValueChange={(spokenReplies) => updateSettings({ spokenReplies })}
            />
          }
        />
      </ListGroup>
    </OnboardingStep>
  );
}
