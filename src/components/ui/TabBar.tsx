import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '../../theme/createStyles';
import { RADII, SPACING } from '../../theme/tokens';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { TabList } from './TabList';
import { Text } from './Text';
import { useChromeFontScaleLimit } from './useChromeFontScaleLimit';

const TAB_ICONS = {
  Home: 'home',
  Activity: 'calendar',
  Chat: 'chatbubble-ellipses',
  Reports: 'pie-chart',
  Groups: 'people',
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const fontScaleLimit = useChromeFontScaleLimit();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  return (
    <TabList
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof typeof TAB_ICONS;
        const label = t(`common.tabs.${name}`);
        const isActive = index === state.index;
        const color = isActive ? 'primary' : 'textSecondary';

        function selectTab(): void {
          const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!isActive && !event.defaultPrevented) navigation.navigate(route.name);
        }

        return (
          <Pressable
            key={route.key}
            role="tab"
            accessibilityLabel={label}
            aria-selected={isActive}
            onPress={selectTab}
            style={styles.tab}
          >
            <View collapsable={false} style={[styles.pill, isActive && styles.activePill]}>
              <Icon name={isActive ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`} size={22} color={color} />
            </View>
            <Text
              variant="tab"
              weight={isActive ? 'semibold' : 'regular'}
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={fontScaleLimit}
            >
              {label}
            </Text>
          </Pressable>
        );
      })}
    </TabList>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.card },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: SPACING.sm },
  pill: { width: 54, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.full },
  activePill: { backgroundColor: colors.primaryTint },
}));
