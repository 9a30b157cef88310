import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Text, type TextProps } from './Text';

export function FieldError({ message, align }: { message: string; align?: TextProps['align'] }): ReactNode {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  return (
    <Text role="alert" variant="caption" color="negative" align={align}>
      {message}
    </Text>
  );
}
