import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Member } from '../../../domain/group';
import { useFormatters } from '../../hooks/useFormatters';
import { getMemberName } from '../../locales/formatMembers';
import { SPACING } from '../../theme/tokens';
import { Chip } from '../ui/Chip';
import { SectionHeader } from '../ui/SectionHeader';

interface PayerFieldProps {
  members: readonly Member[];
  /** A member id. */
  value: string;
  onChange: (memberId: string) => void;
}

export function PayerField({ members, value, onChange }: PayerFieldProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatters();

  return (
    <View style={styles.field}>
      <SectionHeader title={t('groups.expense.paidBy')} />
      <View role="radiogroup" aria-label={t('groups.expense.paidBy')} style={styles.chips}>
        {members.map((member) => (
          <Chip
            key={member.id}
            role="radio"
            label={getMemberName(member, language)}
            icon={member.id === value ? 'wallet' : undefined}
            isSelected={member.id === value}
            onPress={() => onChange(member.id)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
