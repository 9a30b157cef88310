import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput as NativeTextInput } from 'react-native';

import { MAX_MESSAGE_LENGTH } from '../../../domain/api/parseMessage';
import { detectLanguage } from '../../../domain/text';
import type { MessageDraft } from '../../hooks/chat/useMessageDraft';
import { useSettings } from '../../hooks/useSettings';
import { useVoicePhase } from '../../hooks/voice/useVoicePhase';
import { createStyles } from '../../theme/createStyles';
import { DirectionRoot } from '../../theme/DirectionRoot';
import { RADII, SPACING } from '../../theme/tokens';
import { FieldError } from '../ui/FieldError';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { TextInput } from '../ui/TextInput';
import { useWindowSizeClass } from '../ui/useWindowSizeClass';
import { MicButton } from '../voice/MicButton';
import { RecordingHint } from '../voice/RecordingHint';

const CONTROL_SIZE = 48;
const MAX_INPUT_HEIGHT = 124;
/** Three lines at font scale 1.3, which leaves room for messages above the keyboard of a short screen. */
const SHORT_MAX_INPUT_HEIGHT = 100;

export function Composer({ draft, inputRef }: { draft: MessageDraft; inputRef: Ref<NativeTextInput> }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const interfaceLanguage = useSettings((settings) => settings.language);
  const isListening = useVoicePhase() === 'listening';
  const maxHeight = useWindowSizeClass().isShort ? SHORT_MAX_INPUT_HEIGHT : MAX_INPUT_HEIGHT;
  const { text, error, isEmpty } = draft;
  const errorValues = { length: text.trim().length, limit: MAX_MESSAGE_LENGTH };

  return (
    <View style={styles.composer}>
      {error !== null && <FieldError message={t(`chat.composer.${error}`, errorValues)} />}
      <View style={styles.controls}>
        <View style={styles.field}>
          <DirectionRoot isRtl={detectLanguage(text, interfaceLanguage) === 'ar'}>
            <TextInput
              ref={inputRef}
              testID="chat-composer"
              accessibilityLabel={t('chat.composer.label')}
              placeholder={t('chat.composer.placeholder')}
              value={text}
              onChangeText={draft.setText}
              onSubmitEditing={() => void draft.submit()}
              multiline
              submitBehavior="submit"
              enterKeyHint="send"
              style={[styles.input, { maxHeight }]}
            />
          </DirectionRoot>
          <RecordingHint />
        </View>
        {isEmpty || isListening ? (
          <MicButton />
        ) : (
          <Pressable
            testID="chat-send"
            accessibilityLabel={t('chat.composer.send')}
            disabled={error === 'tooLong'}
            onPress={() => void draft.submit()}
            style={styles.sendButton}
          >
            <Icon name="arrow-up" size={22} color="onFill" />
          </Pressable>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  composer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  controls: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.md },
  field: {
    flex: 1,
    minHeight: CONTROL_SIZE,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.raised,
    backgroundColor: colors.field,
  },
  input: { paddingHorizontal: SPACING.lg, paddingTop: 13, paddingBottom: 13 },
  sendButton: {
    width: CONTROL_SIZE,
    height: CONTROL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    backgroundColor: colors.primaryFill,
  },
}));
