import { FlashList } from '@shopify/flash-list';
import { memo, type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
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

function PlainRows<T extends { id: string }>({ items, renderItem }: RowsProps<T>): ReactElement {
  const t = useTranslate();
  const { bottom } = useSafeAreaInsets();
  return (
    <FlashList
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
      ListEmptyComponent={
        <Text quiet centred>
          {t('state.no-results')}
        </Text>
      }
      contentContainerStyle={{ paddingBottom: GUTTER + bottom }}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const Rows = memo(PlainRows) as typeof PlainRows;

export function SearchList<T extends { id: string }>({ label, items, textsOf, renderItem }: Props<T>): ReactElement {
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
