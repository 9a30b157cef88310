import type { ReactNode } from 'react';

import { createStyles } from '../../theme/createStyles';
import { SPACING } from '../../theme/tokens';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';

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

  return (
    <Card style={[styles.card, rowProps.isSelected && styles.selected]}>
      <ListRow {...rowProps} leading={<IconTile icon={icon} />} />
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { paddingHorizontal: 1, paddingVertical: SPACING.xs - 1 },
  selected: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
}));
