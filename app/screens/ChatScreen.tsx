import { useCallback, type ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { ChatHeader } from '../../src/components/chat/ChatHeader';
import { ConnectionBanner } from '../../src/components/chat/ConnectionBanner';
import { Conversation } from '../../src/components/chat/Conversation';
import { VoiceProvider } from '../../src/components/voice/VoiceProvider';
import { createStyles } from '../../src/theme/createStyles';
import type { TabScreenProps } from '../navigation/routes';

export function ChatScreen({ navigation, route }: TabScreenProps<'Chat'>): ReactNode {
  const styles = useStyles();
  const clearRouteDraft = useCallback(() => navigation.setParams({ draft: undefined }), [navigation]);

  return (
    <VoiceProvider>
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        <ChatHeader />
        <ConnectionBanner />
        <Conversation suggestedText={route.params?.draft} onSuggestionInserted={clearRouteDraft} />
      </KeyboardAvoidingView>
    </VoiceProvider>
  );
}

const useStyles = createStyles(({ colors }) => ({ screen: { flex: 1, backgroundColor: colors.background } }));
