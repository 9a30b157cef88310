import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import DropDownPicker from 'react-native-dropdown-picker';

import { normalizeText } from '../../../domain/text';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/theme';
import { RADII } from '../../theme/tokens';
import { EmptyState } from './EmptyState';
import { LIST_ROW_INSET, ListRow } from './ListRow';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';

export interface PickerOption {
  value: string;
  label: string;
  detail?: string;
  leading?: ReactNode;
  /** Further text that the search matches, such as the label in the other language. */
  keywords?: string;
}

interface OptionListProps {
  options: readonly PickerOption[];
  value: string | null;
  onSelect: (value: string) => void;
  searchPlaceholder: string;
}

interface ListPickerProps extends OptionListProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  onHidden?: () => void;
}

function matchesQuery({ label, detail, keywords }: PickerOption, query: string): boolean {
  const searchableText = normalizeText([label, detail, keywords].join(' '));
  return normalizeText(query)
    .split(' ')
    .every((word) => searchableText.includes(word));
}

function NoMatches(): ReactNode {
  const { t } = useTranslation();
  return <EmptyState isCompact title={t('common.noMatches.title')} message={t('common.noMatches.message')} />;
}

/** The list is always open and its rows report the selection, so the dropdown's own state setters are unused. */
function ignoreStateChange(): void {}

/** Rendered only while the sheet is open, so each opening starts with an empty query. */
function OptionList({ options, value, onSelect, searchPlaceholder }: OptionListProps): ReactNode {
  const { isDark } = useTheme();
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const matches = options.filter((option) => matchesQuery(option, query));

  function renderOption(optionValue: string | undefined): ReactElement | null {
    const option = matches.find((match) => match.value === optionValue);
    if (option === undefined) return null;
    return (
      <ListRow
        title={option.label}
        value={option.detail}
        leading={option.leading}
        isSelected={option.value === value}
        onPress={() => onSelect(option.value)}
      />
    );
  }

  return (
    <>
      <SearchField value={query} onChangeText={setQuery} placeholder={searchPlaceholder} />
      <DropDownPicker
        open
        setOpen={ignoreStateChange}
        value={value}
        setValue={ignoreStateChange}
        items={matches.map((option) => ({ value: option.value, label: option.label }))}
        theme={isDark ? 'DARK' : 'LIGHT'}
        listMode="FLATLIST"
        dropDownDirection="BOTTOM"
        itemSeparator
        // The dropdown uses `renderListItem` as a component type, which would remount every row on each render.
        flatListProps={{
          renderItem: ({ item }) => renderOption(item.value),
          keyboardShouldPersistTaps: 'handled',
          keyboardDismissMode: 'on-drag',
          initialNumToRender: 14,
        }}
        ListEmptyComponent={NoMatches}
        props={{ style: styles.trigger }}
        containerStyle={styles.container}
        dropDownContainerStyle={styles.list}
        itemSeparatorStyle={styles.separator}
      />
    </>
  );
}

/** A searchable single-choice list in a sheet that closes on selection. */
export function ListPicker({ isVisible, title, onClose, onHidden, ...listProps }: ListPickerProps): ReactNode {
  return (
    <Sheet isVisible={isVisible} title={title} onClose={onClose} onHidden={onHidden} isScrollable={false}>
      <OptionList
        {...listProps}
        onSelect={(value) => {
          listProps.onSelect(value);
          onClose();
        }}
      />
    </Sheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  trigger: { display: 'none' },
  container: {
    flex: 1,
    zIndex: 0,
    overflow: 'hidden',
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  list: { top: 0, bottom: 0, maxHeight: '100%', borderWidth: 0, backgroundColor: colors.card },
  separator: { marginHorizontal: LIST_ROW_INSET, backgroundColor: colors.border },
}));
