import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { createStyles } from '../../theme/createStyles';
import { SPACING } from '../../theme/tokens';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';

/** The window width, at a font scale of 1, below which the labels need the icon's space. */
const MIN_WIDTH_WITH_ICON = 280;

interface OptionCardProps {
  icon: IconName;
  title: string;
  subtitle: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One choice of a radio group, as a card. */
export function OptionCard({ icon, ...rowProps }: OptionCardProps): ReactNode {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const hasIcon = width >= MIN_WIDTH_WITH_ICON * fontScale;

  return (
    <Card style={[styles.card, rowProps.isSelected && styles.selected]}>
      <ListRow {...rowProps} leading={hasIcon && <IconTile icon={icon} />} />
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { paddingHorizontal: 1, paddingVertical: SPACING.xs - 1 },
  selected: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
}));
