import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { Card } from './Card';
import { Divider } from './Divider';
import { LIST_ROW_INSET } from './ListRow';
import { Text } from './Text';

interface ListGroupProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** A card with a divider between its direct children. */
export function ListGroup({ title, footnote, children }: ListGroupProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View style={styles.group}>
      {title ? (
        <Text role="heading" variant="caption" color="textSecondary">
          {title}
        </Text>
      ) : null}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider inset={LIST_ROW_INSET} />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footnote ? (
        <Text variant="caption" color="textSecondary">
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  card: { padding: 0, overflow: 'hidden' },
});
