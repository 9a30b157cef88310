import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { View, type TextInput } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { ChatHeader } from '../../src/components/chat/ChatHeader';
import { ChatHistory } from '../../src/components/chat/ChatHistory';
import { Composer } from '../../src/components/chat/Composer';
import { ConnectionBanner } from '../../src/components/chat/ConnectionBanner';
import { SuggestionChips } from '../../src/components/chat/SuggestionChips';
import { RecordingSheet } from '../../src/components/voice/RecordingSheet';
import { VoiceNotice } from '../../src/components/voice/VoiceNotice';
import { VoiceProvider } from '../../src/components/voice/VoiceProvider';
import { useMessageDraft } from '../../src/hooks/chat/useMessageDraft';
import { useMessageQueue } from '../../src/hooks/chat/useMessageQueue';
import { createStyles } from '../../src/theme/createStyles';
import type { TabScreenProps } from '../navigation/routes';

export function ChatScreen({ navigation, route }: TabScreenProps<'Chat'>): ReactNode {
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);
  const draft = useMessageDraft();
  const { insertSuggestion } = draft;
  const { mutate: sendMessage } = useMutation({ mutationFn: useMessageQueue().send });
  const routeDraft = route.params?.draft;

  const fillComposer = useCallback(
    (text: string) => {
      insertSuggestion(text);
      inputRef.current?.focus();
    },
    [insertSuggestion]
  );

  useEffect(() => {
    if (routeDraft === undefined) return;
    fillComposer(routeDraft);
    navigation.setParams({ draft: undefined });
  }, [routeDraft, fillComposer, navigation]);

  return (
    <VoiceProvider>
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        <ChatHeader />
        <ConnectionBanner />
        <View style={styles.conversation}>
          <ChatHistory onSelectExample={fillComposer} />
          <VoiceNotice />
          {draft.isEmpty && <SuggestionChips onFill={fillComposer} onAsk={(text) => sendMessage({ text })} />}
          <RecordingSheet />
        </View>
        <Composer draft={draft} inputRef={inputRef} />
      </KeyboardAvoidingView>
    </VoiceProvider>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  conversation: { flex: 1 },
}));
