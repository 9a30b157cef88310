import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Category } from '../../../domain/category';
import { createStyles } from '../../theme/createStyles';
import { RADII, SPACING } from '../../theme/tokens';
import { CategoryTile } from '../common/CategoryTile';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { useChromeFontScaleLimit } from '../ui/useChromeFontScaleLimit';

/** A longer label is truncated. Both platforms ignore `minimumFontScale`, and would shrink it as far as 4 pt. */
const MAX_FITTED_LABEL_LENGTH = 12;

interface CategoryOptionProps {
  tile: Pick<Category, 'icon' | 'color'>;
  label: string;
  /** Makes the option a button that opens the full list, with this accessibility label. */
  pickerLabel?: string;
  isSelected: boolean;
  onPress: () => void;
}

export function CategoryOption({ tile, label, pickerLabel, isSelected, onPress }: CategoryOptionProps): ReactNode {
  const styles = useStyles();
  const fontScaleLimit = useChromeFontScaleLimit();
  const isRadio = pickerLabel === undefined;
  return (
    <Pressable
      role={isRadio ? 'radio' : 'button'}
      aria-checked={isRadio ? isSelected : undefined}
      accessibilityLabel={pickerLabel ?? label}
      onPress={onPress}
      style={styles.option}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <CategoryTile category={tile} size={46} />
        {!isRadio && isSelected && (
          <View style={styles.pickerBadge}>
            <Icon name="chevron-down" size={12} color="onFill" />
          </View>
        )}
      </View>
      <Text
        variant="caption"
        color={isSelected ? 'text' : 'textSecondary'}
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit={label.length <= MAX_FITTED_LABEL_LENGTH}
        maxFontSizeMultiplier={fontScaleLimit}
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  option: { width: '25%', alignItems: 'center', gap: 2, paddingVertical: SPACING.xs },
  ring: { padding: 2, borderRadius: 19, borderWidth: 2, borderColor: 'transparent' },
  selectedRing: { borderColor: colors.primary },
  pickerBadge: {
    position: 'absolute',
    end: -6,
    bottom: -4,
    padding: 3,
    borderRadius: RADII.full,
    backgroundColor: colors.primaryFill,
  },
  label: { alignSelf: 'stretch', fontSize: 12.5 },
}));
