import { type ReactElement, useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslate } from '../../i18n/interface';
import { SearchField } from '../../ui/field';
import { Text } from '../../ui/text';
import { COLUMN, GUTTER } from '../../ui/theme';
import { searcher } from './search';

interface Props<T> {
  label: string;
  items: T[];
  textsOf: (item: T) => (string | undefined)[];
  renderItem: (item: T) => ReactElement;
}

const styles = StyleSheet.create({
  column: { ...COLUMN, flex: 1, gap: 12, paddingHorizontal: GUTTER },
  item: { paddingBottom: 8 },
});

export function SearchList<T>({ label, items, textsOf, renderItem }: Props<T>): ReactElement {
  const t = useTranslate();
  const { bottom } = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  // Until the list is scrolled, a keystroke has only the rows in view to fill.
  const [scrolled, setScrolled] = useState(false);
  const search = useMemo(() => searcher(items, textsOf), [items, textsOf]);
  return (
    <View style={styles.column}>
      <SearchField label={label} value={query} onChange={setQuery} />
      <FlatList
        data={search(query)}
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
    </View>
  );
}
