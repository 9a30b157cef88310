import type { ReactNode } from 'react';

import { createStyles } from '../../theme/createStyles';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { TabList } from './TabList';
import { Text } from './Text';
import { useChromeFontScaleLimit } from './useChromeFontScaleLimit';

interface SegmentedControlProps<Value extends string> {
  /** An option with an icon shows only the icon; its label is read by screen readers. */
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const fontScaleLimit = useChromeFontScaleLimit();

  return (
    <TabList style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'text' : 'textSecondary';
        return (
          <Pressable
            key={option.value}
            role="tab"
            accessibilityLabel={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, !option.icon && styles.textSegment, isSelected && styles.selected]}
          >
            {option.icon ? (
              <Icon name={option.icon} size={19} color={color} />
            ) : (
              <Text
                weight={isSelected ? 'medium' : 'regular'}
                color={color}
                align="center"
                maxFontSizeMultiplier={fontScaleLimit}
                style={styles.label}
              >
                {option.label}
              </Text>
            )}
          </Pressable>
        );
      })}
    </TabList>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  track: { flexDirection: 'row', padding: 3, borderRadius: RADII.full, backgroundColor: colors.field },
  segment: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
  textSegment: { flex: 1, paddingHorizontal: SPACING.xs },
  selected: { backgroundColor: colors.thumb, boxShadow: shadows.thumb },
  label: { fontSize: 14, lineHeight: 20 },
}));
