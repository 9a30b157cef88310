import { showToast } from '../src/components/ui/toast';
import { i18n } from '../src/locales/i18n';
import type { AppDependencies } from '../src/ports/dependencies';

const NOTICES = {
  en: 'Development: this is a sample sentence, not what you said.',
  ar: 'نسخة التطوير: هذه جملة تجريبية، وليست ما قلته.',
};

/** Says after each transcription that the fake transcriber did not listen to the clip. */
export function addSampleTranscriptNotice(dependencies: AppDependencies): AppDependencies {
  const { functionsClient } = dependencies;
  return {
    ...dependencies,
    functionsClient: {
      ...functionsClient,
      async transcribe(request, options) {
        const result = await functionsClient.transcribe(request, options);
        if (result.isOk && result.response.text !== '') {
          showToast({ type: 'info', message: i18n.language === 'ar' ? NOTICES.ar : NOTICES.en });
        }
        return result;
      },
    },
  };
}
