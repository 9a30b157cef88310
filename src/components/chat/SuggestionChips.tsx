import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { formatShortDecimal } from '../../../domain/money';
import { useFrequentEntries } from '../../hooks/chat/useFrequentEntries';
import { useFormatters } from '../../hooks/useFormatters';
import { capitalizeFirstLetter } from '../../locales/capitalize';
import { SPACING } from '../../theme/tokens';
import { Chip } from '../ui/Chip';

interface SuggestionChipsProps {
  /** Receives text that the user may want to change before sending. */
  onFill: (text: string) => void;
  onAsk: (question: string) => void;
}

export function SuggestionChips({ onFill, onAsk }: SuggestionChipsProps): ReactNode {
  const { t } = useTranslation();
  const { currency } = useFormatters();
  const entries = useFrequentEntries().map(({ note, amount }) => ({
    note: capitalizeFirstLetter(note),
    amount: formatShortDecimal(amount, currency),
  }));
  const remainingQuestion = t('chat.chips.remainingToday');
  const totalQuestion = t('chat.chips.monthTotal');

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {/* The draft has a verb, because a note alone can read as income: "Tips 5". */}
      {entries.map((entry) => (
        <Chip
          key={entry.note}
          label={`${entry.note} ${entry.amount}`}
          onPress={() => onFill(t('chat.chips.entryDraft', entry))}
        />
      ))}
      <Chip label={remainingQuestion} onPress={() => onAsk(remainingQuestion)} />
      <Chip label={t('chat.chips.split')} onPress={() => onFill(t('chat.chips.splitDraft'))} />
      <Chip label={totalQuestion} onPress={() => onAsk(totalQuestion)} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
