import { memo, type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslate } from '../../i18n/interface';
import { SearchField } from '../../ui/field';
import { Text } from '../../ui/text';
import { COLUMN, GUTTER } from '../../ui/theme';
import { searcher } from './search';

interface RowsProps<T> {
  items: T[];
  renderItem: (item: T) => ReactElement;
}

interface Props<T> extends RowsProps<T> {
  label: string;
  textsOf: (item: T) => (string | undefined)[];
}

const styles = StyleSheet.create({
  column: { ...COLUMN, flex: 1, gap: 12, paddingHorizontal: GUTTER },
  item: { paddingBottom: 8 },
});

function PlainRows<T>({ items, renderItem }: RowsProps<T>): ReactElement {
  const t = useTranslate();
  // Until the list is scrolled, a keystroke has only the rows in view to fill.
  const [scrolled, setScrolled] = useState(false);
  const { bottom } = useSafeAreaInsets();
  return (
    <FlatList
      data={items}
      // Keyed by place, so that a search refills the rows instead of making new ones.
      keyExtractor={(_, at) => String(at)}
      initialNumToRender={7}
      windowSize={scrolled ? 7 : 1.1}
      onScroll={() => setScrolled(true)}
      renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
      ListEmptyComponent={
        <Text quiet centred>
          {t('state.no-results')}
        </Text>
      }
      contentContainerStyle={{ paddingBottom: GUTTER + bottom }}
      keyboardShouldPersistTaps="handled"
    />
  );
}

const Rows = memo(PlainRows) as typeof PlainRows;

export function SearchList<T>({ label, items, textsOf, renderItem }: Props<T>): ReactElement {
  const [query, setQuery] = useState('');
  const settled = useDeferredValue(query);
  const search = useMemo(() => searcher(items, textsOf), [items, textsOf]);
  const found = useMemo(() => search(settled), [search, settled]);
  return (
    <View style={styles.column}>
      <SearchField label={label} value={query} onChange={setQuery} />
      <Rows items={found} renderItem={renderItem} />
    </View>
  );
}
