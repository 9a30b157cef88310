import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { useMessageDraft } from '../../hooks/chat/useMessageDraft';
import { useMessageQueue } from '../../hooks/chat/useMessageQueue';
import { RecordingSheet } from '../voice/RecordingSheet';
import { VoiceNotice } from '../voice/VoiceNotice';
import { ChatHistory } from './ChatHistory';
import { Composer } from './Composer';
import { SuggestionChips } from './SuggestionChips';

interface ConversationProps {
  /** Text that another screen asks to put into the composer. */
  suggestedText: string | undefined;
  onSuggestionInserted: () => void;
}

/** The messages and the composer. It owns the draft, so that typing renders nothing outside it. */
export function Conversation({ suggestedText, onSuggestionInserted }: ConversationProps): ReactNode {
  const inputRef = useRef<TextInput>(null);
  const draft = useMessageDraft();
  const { insertSuggestion } = draft;
  const { mutate: sendMessage } = useMutation({ mutationFn: useMessageQueue().send });

  const fillComposer = useCallback(
    (text: string) => {
      insertSuggestion(text);
      inputRef.current?.focus();
    },
    [insertSuggestion]
  );

  useEffect(() => {
    if (suggestedText === undefined) return;
    fillComposer(suggestedText);
    onSuggestionInserted();
  }, [suggestedText, fillComposer, onSuggestionInserted]);

  return (
    <>
      <View style={styles.messages}>
        <ChatHistory onSelectExample={fillComposer} />
        <VoiceNotice />
        {draft.isEmpty && <SuggestionChips onFill={fillComposer} onAsk={(text) => sendMessage({ text })} />}
        <RecordingSheet />
      </View>
      <Composer draft={draft} inputRef={inputRef} />
    </>
  );
}

const styles = StyleSheet.create({ messages: { flex: 1 } });
