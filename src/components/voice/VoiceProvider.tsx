import { useFocusEffect } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { useMessageQueue } from '../../hooks/chat/useMessageQueue';
import { useSession } from '../../hooks/useSession';
import { SlideProgressContext } from '../../hooks/voice/useSlideProgress';
import { VoiceControllerContext } from '../../hooks/voice/useVoiceController';
import { createVoiceController } from '../../services/voice/voiceController';

/** Both context values are stable, so a change of the voice state re-renders only the components that select it. */
export function VoiceProvider({ children }: { children: ReactNode }): ReactNode {
  const session = useSession();
  const messageQueue = useMessageQueue();
  const { useMicrophone } = session.dependencies.recorder;
  const microphone = useMicrophone();
  const slideProgress = useSharedValue(0);
  const controller = useMemo(
    () => createVoiceController(session, microphone, messageQueue),
    [session, microphone, messageQueue]
  );

  useFocusEffect(controller.activateVoice);

  return (
    <VoiceControllerContext value={controller}>
      <SlideProgressContext value={slideProgress}>{children}</SlideProgressContext>
    </VoiceControllerContext>
  );
}
