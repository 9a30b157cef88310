import { useCallback, useRef, useState } from 'react';

import { findMessageTextError } from '../../../domain/messageText';
import { useMessageQueue } from './useMessageQueue';

export interface MessageDraft {
  text: string;
  isEmpty: boolean;
  error: 'tooLong' | 'saveFailed' | null;
  setText(text: string): void;
  /** Replaces an unedited suggestion, and never the user's own text. Its identity is stable. */
  insertSuggestion(text: string): void;
  /** Clears the text only after the message is committed. A call made while another is running does nothing. */
  submit(): Promise<void>;
}

export function useMessageDraft(): MessageDraft {
  const messageQueue = useMessageQueue();
  const [text, setText] = useState('');
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const isSubmitting = useRef(false);
  const lastSuggestion = useRef('');
  const textError = findMessageTextError(text);

  const insertSuggestion = useCallback((suggestion: string) => {
    const replaceableTexts = ['', lastSuggestion.current.trim()];
    lastSuggestion.current = suggestion;
    setText((current) => (replaceableTexts.includes(current.trim()) ? suggestion : `${current}\n${suggestion}`));
  }, []);

  async function submit(): Promise<void> {
    if (textError !== null || isSubmitting.current) return;
    isSubmitting.current = true;
    try {
      await messageQueue.send({ text });
      // Keeps whatever was typed during the commit.
      setText((current) => (current.startsWith(text) ? current.slice(text.length) : current));
      setHasSaveFailed(false);
    } catch {
      setHasSaveFailed(true);
    } finally {
      isSubmitting.current = false;
    }
  }

  const isEmpty = textError === 'empty';
  const saveError = hasSaveFailed && !isEmpty ? 'saveFailed' : null;
  return { text, isEmpty, error: textError === 'tooLong' ? textError : saveError, setText, insertSuggestion, submit };
}
