import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { removeInvisibleCharacters } from '../../../domain/text';
import type { ColorName } from '../../theme/colors';
import { SPACING } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { FittedText } from '../ui/FittedText';
import { Text } from '../ui/Text';

/** The window width that one character of a figure needs to stay legible, with its share of the padding. */
const MIN_CHARACTER_WIDTH = 13;
/** The window width that a card needs for a one-word label. */
const MIN_CARD_WIDTH = 98;

interface Figure {
  label: string;
  value: string;
  /** Replaces a rounded `value` for screen readers. */
  exactValue?: string;
  color: ColorName;
}

/** Labelled figures side by side, or stacked when they would have to shrink too much. */
export function FigureCards({ figures }: { figures: Figure[] }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const values = figures.map(({ value }) => value);
  const characterCount = Math.max(...values.map((value) => removeInvisibleCharacters(value).length));
  const cardWidth = Math.max(MIN_CARD_WIDTH, characterCount * MIN_CHARACTER_WIDTH) * fontScale;
  const isStacked = cardWidth * figures.length > width;

  return (
    <View style={[styles.cards, !isStacked && styles.row]}>
      {figures.map(({ label, value, exactValue = value, color }) => (
        <Card
          key={label}
          accessible
          accessibilityLabel={`${label}, ${exactValue}`}
          style={[styles.card, isStacked ? styles.stackedCard : styles.columnCard]}
        >
          <Text variant="caption" color="textSecondary" style={isStacked && styles.stackedLabel}>
            {label}
          </Text>
          {isStacked ? (
            <Text variant="section" color={color}>
              {value}
            </Text>
          ) : (
            <FittedText variant="section" color={color} siblingTexts={values}>
              {value}
            </FittedText>
          )}
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  card: { paddingHorizontal: SPACING.md, paddingVertical: 10, borderRadius: 16 },
  columnCard: { flex: 1, justifyContent: 'space-between' },
  stackedCard: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  stackedLabel: { flexGrow: 1 },
});
