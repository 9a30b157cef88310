import type { ReactNode } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

/** iOS has no trait for the `tab` or `tablist` role. VoiceOver announces the children of a `tabbar` as tabs. */
const ROLE_PROPS = Platform.select<ViewProps>({ ios: { accessibilityRole: 'tabbar' }, default: { role: 'tablist' } });

export function TabList(props: ViewProps): ReactNode {
  return <View {...ROLE_PROPS} collapsable={false} {...props} />;
}
