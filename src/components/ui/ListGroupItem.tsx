import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme/createStyles';
import { RADII } from '../../theme/tokens';
import { Divider } from './Divider';
import { LIST_ROW_INSET } from './ListRow';

interface ListGroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualized list. Adjacent items look like one `ListGroup`. */
export function ListGroupItem({ isFirst, isLast, children }: ListGroupItemProps): ReactNode {
  const styles = useStyles();

  return (
    <View style={[styles.item, isFirst && styles.firstItem, isLast && styles.lastItem]}>
      {!isFirst && <Divider inset={LIST_ROW_INSET} />}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  item: { borderStartWidth: 1, borderEndWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  firstItem: { borderTopWidth: 1, borderTopStartRadius: RADII.card, borderTopEndRadius: RADII.card },
  lastItem: { borderBottomWidth: 1, borderBottomStartRadius: RADII.card, borderBottomEndRadius: RADII.card },
}));
