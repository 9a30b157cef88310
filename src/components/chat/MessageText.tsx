import type { ReactNode } from 'react';

import { detectLanguage, type Language } from '../../../domain/text';
import { DirectionRoot } from '../../theme/DirectionRoot';
import { Text, type TextProps } from '../ui/Text';

/** A mark sets the paragraph's direction on Android, which otherwise takes it from the first letter. */
const DIRECTION_MARKS: Record<Language, string> = { en: '\u200e', ar: '\u200f' };

interface MessageTextProps extends TextProps {
  language: Language;
  children: string;
}

/** Text in the direction of its own language, whatever the interface language is. */
export function MessageText({ language, children, ...textProps }: MessageTextProps): ReactNode {
  const startsWithOtherScript = detectLanguage(/\p{L}/u.exec(children)?.[0] ?? '', language) !== language;

  return (
    <DirectionRoot isRtl={language === 'ar'}>
      <Text {...textProps}>{startsWithOtherScript ? DIRECTION_MARKS[language] + children : children}</Text>
    </DirectionRoot>
  );
}
