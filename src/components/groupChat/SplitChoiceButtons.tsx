import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AttachmentLocation } from '../../../domain/chat';
import type { SplitChoice } from '../../../domain/groupChat';
import type { Language } from '../../../domain/text';
import { useDatabaseMutation } from '../../hooks/useDatabaseMutation';
import { useDependencies } from '../../hooks/useDependencies';
import { useFormatters } from '../../hooks/useFormatters';
import { formatNameList } from '../../locales/formatMembers';
import { getTranslator } from '../../locales/i18n';
import { answerSplitQuestion } from '../../services/groupChat/answerSplitQuestion';
import { SPACING } from '../../theme/tokens';
import { NewGroupSheet } from '../groups/NewGroupSheet';
import { Badge } from '../ui/Badge';
import { Button, type ButtonVariant } from '../ui/Button';

function getChoiceLabel(choice: SplitChoice, language: Language): string {
  const t = getTranslator(language);
  switch (choice.kind) {
    case 'selectGroup':
      return choice.groupName;
    case 'replaceName':
      return choice.memberName;
    case 'addMembers':
      return t('groupChat.choices.addMembers', { names: formatNameList(choice.names, language) });
    case 'createGroup':
    case 'ignoreExclusion':
      return t(`groupChat.choices.${choice.kind}`);
    case 'cancel':
      return t('common.cancel');
  }
}

/** The first choice is the likeliest, so it and the others of its kind are emphasized. */
function getChoiceVariant(choice: SplitChoice, choices: readonly SplitChoice[]): ButtonVariant {
  if (choice.kind === 'cancel') return 'neutral';
  return choice.kind === choices[0]?.kind ? 'primary' : 'secondary';
}

interface SplitChoiceButtonsProps {
  location: AttachmentLocation;
  choices: readonly SplitChoice[];
}

export function SplitChoiceButtons({ location, choices }: SplitChoiceButtonsProps): ReactNode {
  const { device } = useDependencies();
  const { language } = useFormatters();
  const answer = useDatabaseMutation(answerSplitQuestion);
  const [isCreatingGroup, setIsCreatingGroup] = useState(false);
  const groupChoice = choices.find((choice) => choice.kind === 'createGroup');

  function selectChoice(choice: SplitChoice): void {
    device.playHaptic('tap');
    if (choice.kind === 'createGroup') setIsCreatingGroup(true);
    else answer.mutate({ ...location, choice });
  }

  return (
    <View style={styles.row}>
      {choices.map((choice, index) => (
        <Button
          key={index}
          label={getChoiceLabel(choice, language)}
          variant={getChoiceVariant(choice, choices)}
          size="small"
          onPress={() => selectChoice(choice)}
          style={styles.button}
        />
      ))}
      {groupChoice && (
        <NewGroupSheet
          isVisible={isCreatingGroup}
          initialValues={{ name: groupChoice.groupName, memberNames: groupChoice.memberNames }}
          onSubmit={({ name, memberNames }) =>
            answer.mutateAsync({ ...location, choice: { kind: 'createGroup', groupName: name, memberNames } })
          }
          onClose={() => setIsCreatingGroup(false)}
        />
      )}
    </View>
  );
}

export function SplitAnswerBadge({ choice }: { choice: SplitChoice }): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const label = choice.kind === 'createGroup' ? choice.groupName : getChoiceLabel(choice, language);

  return (
    <View style={styles.row}>
      {choice.kind === 'cancel' ? (
        <Badge icon="close" label={t('groupChat.card.cancelled')} />
      ) : (
        <Badge icon="checkmark" label={label} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  button: { maxWidth: '100%' },
});
