import { type ReactElement, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTranslate } from '../../i18n/interface';
import { useApp } from '../../state/hooks';
import { Card } from '../../ui/card';
import { SearchField } from '../../ui/field';
import { layout } from '../../ui/layout';
import { ChoiceRow } from '../../ui/rows';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { searcher } from '../frame/search';

interface Props {
  label: string;
  /** Each language's name in the interface's language. */
  names: Record<string, string>;
  chosen: string;
  onChoose: (code: string) => void;
}

const styles = StyleSheet.create({
  list: { flex: 1, gap: 6, minHeight: 215 },
  card: { flex: 1, padding: 0, overflow: 'hidden' },
  rows: { paddingHorizontal: 15 },
});

export function LanguageList({ label, names, chosen, onChoose }: Props): ReactElement {
  const t = useTranslate();
  const { accent } = useTheme();
  const { languages } = useApp().services.packs;
  const [query, setQuery] = useState('');
  // Sorted by their own names, so that no row moves when the interface changes language.
  const [sorted] = useState(() =>
    [...languages].sort(
      (one, other) =>
        Number(other.code === chosen) - Number(one.code === chosen) ||
        one.nativeName.localeCompare(other.nativeName, 'en'),
    ),
  );
  const search = useMemo(
    () => searcher(sorted, ({ code, nativeName, englishName }) => [nativeName, englishName, names[code]]),
    [sorted, names],
  );
  const found = search(query);
  const current = languages.find(({ code }) => code === chosen);

  return (
    <View style={styles.list}>
      <View style={layout.row}>
        <Text role="heading" aria-level={2} bold style={layout.fill}>
          {label}
        </Text>
        <Text bold color={accent} language={current}>
          {current?.nativeName}
        </Text>
      </View>
      <SearchField label={t('route.search')} value={query} onChange={setQuery} />
      <Card style={styles.card}>
        <ScrollView
          role="radiogroup"
          aria-label={label}
          nestedScrollEnabled
          keyboardShouldPersistTaps="handled"
          style={StyleSheet.absoluteFill}
          contentContainerStyle={styles.rows}
        >
          {found.map((language) => (
            <ChoiceRow key={language.code} chosen={language.code === chosen} onPress={() => onChoose(language.code)}>
              <Text bold language={language}>
                {language.nativeName}
              </Text>
              {names[language.code] !== language.nativeName && <Text quiet>{names[language.code]}</Text>}
            </ChoiceRow>
          ))}
        </ScrollView>
        {found.length === 0 && (
          <View style={[layout.fill, layout.centre, styles.rows]}>
            <Text quiet centred>
              {t('state.no-results')}
            </Text>
          </View>
        )}
      </Card>
    </View>
  );
}
