import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState, type ReactNode } from 'react';
import { useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '../../theme/createStyles';
import { SPACING } from '../../theme/tokens';
import { ScrollFade } from './ScrollFade';

/** Keeps the error under a focused field above the keyboard and the footer too. */
const FIELD_ERROR_HEIGHT = 48;

interface ScreenProps {
  /** Fixed above the content. It covers the top inset, as `ScreenHeader` and `GradientHeader` do. */
  header?: ReactNode;
  /** Fixed below the content, and kept above the keyboard. */
  footer?: ReactNode;
  /** False gives the children an unpadded, full-height view, for a virtualized list. */
  isScrollable?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Screen({ header, footer, isScrollable = true, contentStyle, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;

  return (
    <View style={[styles.screen, !header && { paddingTop: insets.top }]}>
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + FIELD_ERROR_HEIGHT * fontScale}
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          style={styles.fill}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: SPACING.gutter + (footer ? 0 : bottomInset) },
            contentStyle,
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.fill, contentStyle]}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: tabBarHeight ?? insets.bottom }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height - bottomInset)}
            style={[styles.footer, { paddingBottom: bottomInset + SPACING.md }]}
          >
            <ScrollFade />
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.gutter },
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.xs,
    paddingHorizontal: SPACING.gutter,
    backgroundColor: colors.background,
  },
}));
