import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text, type TextProps } from './Text';

export const LIST_ROW_INSET = 14;

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** A plain glyph before the title. */
  icon?: IconName;
  /** A tile or avatar before the title. */
  leading?: ReactNode;
  /** The current setting, shown after the title. */
  value?: string;
  valueProps?: Pick<TextProps, 'variant' | 'color' | 'style'>;
  /** Replaces the chevron. Screen readers cannot reach a control inside a pressable row, so omit `onPress` with one. */
  trailing?: ReactNode;
  /** Makes the row a radio button. */
  isSelected?: boolean;
  isDestructive?: boolean;
  onPress?: () => void;
  disabled?: boolean;
  accessibilityLabel?: string;
}

function RadioMark({ isSelected }: { isSelected: boolean }): ReactNode {
  return (
    <Icon
      name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      size={22}
      color={isSelected ? 'primary' : 'textSecondary'}
    />
  );
}

export function ListRow(props: ListRowProps): ReactNode {
  const { title, subtitle, icon, leading, value, trailing, isSelected, isDestructive, onPress } = props;
  const isRadio = isSelected !== undefined;
  const hasChevron = onPress !== undefined && trailing === undefined && !isRadio && !isDestructive;

  const content = (
    <>
      {icon && <Icon name={icon} color={isDestructive ? 'negative' : 'primary'} />}
      {leading}
      <View style={styles.texts}>
        <View style={styles.labels}>
          <Text variant={leading === undefined ? 'body' : 'label'} color={isDestructive ? 'negative' : 'text'}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text color="textSecondary" numberOfLines={2} {...props.valueProps}>
            {value}
          </Text>
        ) : null}
      </View>
      {trailing}
      {isRadio && <RadioMark isSelected={isSelected} />}
      {hasChevron && <Icon name="chevron-forward" size={16} color="textSecondary" />}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable
      role={isRadio ? 'radio' : 'button'}
      aria-checked={isSelected}
      accessibilityLabel={props.accessibilityLabel ?? [title, subtitle, value].filter(Boolean).join(', ')}
      disabled={props.disabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: LIST_ROW_INSET,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    paddingVertical: 11,
  },
  // A value that needs more than the other half wraps to a line of its own.
  labels: { flexGrow: 1, flexBasis: '50%' },
});
