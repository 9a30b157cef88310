import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getAccentColors } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/theme';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/tokens';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';

interface Option {
  value: string;
  label: string;
  content: ReactNode;
}

interface PickerProps {
  value: string;
  onChange: (value: string) => void;
}

interface OptionGridProps extends PickerProps {
  title: string;
  options: Option[];
  /** The corner radius of the ring around the selected option. */
  ringRadius: number;
}

/** Includes the colour of every seeded category, and fills two rows. */
const CATEGORY_COLORS = {
  indigo: '#4560E6',
  orange: '#EA580C',
  teal: '#0D9488',
  pink: '#DB2777',
  purple: '#7C3AED',
  blue: '#0284C7',
  gold: '#CA8A04',
  green: '#16A34A',
  cyan: '#0891B2',
  red: '#D4183D',
  brown: '#92400E',
  grey: '#62667F',
};

function OptionGrid({ title, options, ringRadius, value, onChange }: OptionGridProps): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.field}>
      <Text role="heading" variant="caption" color="textSecondary">
        {title}
      </Text>
      <View role="radiogroup" style={styles.grid}>
        {options.map((option) => (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            accessibilityLabel={option.label}
            onPress={() => onChange(option.value)}
            style={styles.cell}
          >
            <View style={[styles.ring, { borderRadius: ringRadius }, option.value === value && styles.selectedRing]}>
              {option.content}
            </View>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

export function ColorPicker(props: PickerProps): ReactNode {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const styles = useStyles();
  const options = Object.entries(CATEGORY_COLORS).map(([name, color]) => ({
    value: color,
    label: t(`settings.categories.colors.${name as keyof typeof CATEGORY_COLORS}`),
    content: <View style={[styles.swatch, { backgroundColor: getAccentColors(color, isDark).icon }]} />,
  }));
  return <OptionGrid {...props} title={t('settings.categories.color')} options={options} ringRadius={RADII.full} />;
}

/** Offers each glyph that has a translated label. Only the selected one takes `color`. */
export function IconPicker({ color, ...props }: PickerProps & { color: string }): ReactNode {
  const { t } = useTranslation();
  const labelByIcon: Partial<Record<IconName, string>> = t('settings.categories.icons', { returnObjects: true });
  const options = Object.entries(labelByIcon).map(([icon, label]) => ({
    value: icon,
    label,
    content: <IconTile icon={icon as IconName} color={icon === props.value ? color : CATEGORY_COLORS.grey} size={38} />,
  }));
  return <OptionGrid {...props} title={t('settings.categories.icon')} options={options} ringRadius={17} />;
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: SPACING.xs, marginTop: SPACING.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '16.6%', minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent' },
  selectedRing: { borderColor: colors.primary },
  swatch: { width: 32, height: 32, borderRadius: RADII.full },
}));
