import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { type TextLanguage, useInterfaceLanguage, useTranslate } from '../i18n/interface';
import { IconButton } from './button';
import { faceOf } from './fonts';
import { Icon } from './icon';
import { TARGET, useTheme } from './theme';

const styles = StyleSheet.create({
  field: { minHeight: TARGET, borderRadius: 16, borderWidth: 1, paddingHorizontal: 14, fontSize: 16 },
  search: { paddingStart: 44, paddingEnd: TARGET },
  frame: { justifyContent: 'center' },
  lens: { position: 'absolute', start: 14, pointerEvents: 'none' },
  clear: { position: 'absolute', end: 0 },
});

/** The device must neither correct nor capitalise what a learner types. */
export function Field({
  label,
  language,
  style,
  ...rest
}: TextInputProps & { label: string; language: TextLanguage }): ReactElement {
  const { card, line, text, quiet } = useTheme();
  return (
    <TextInput
      aria-label={label}
      placeholder={label}
      placeholderTextColor={quiet}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      {...{ lang: language.tag, dir: language.rtl ? 'rtl' : 'ltr' }}
      style={[
        styles.field,
        faceOf(language, false),
        { backgroundColor: card, borderColor: line, color: text, textAlign: language.rtl ? 'right' : 'left' },
        style,
      ]}
      {...rest}
    />
  );
}

export function SearchField({
  label,
  value,
  onChange,
}: {
  label: string;
  value: string;
  onChange: (text: string) => void;
}): ReactElement {
  const t = useTranslate();
  const { quiet } = useTheme();
  return (
    <View style={styles.frame}>
      <Field
        label={label}
        language={useInterfaceLanguage()}
        value={value}
        onChangeText={onChange}
        maxLength={100}
        enterKeyHint="search"
        style={styles.search}
      />
      <View style={styles.lens}>
        <Icon of={Search} size={20} color={quiet} />
      </View>
      {value !== '' && (
        <View style={styles.clear}>
          <IconButton label={t('action.clear-search')} icon={X} color={quiet} onPress={() => onChange('')} />
        </View>
      )}
    </View>
  );
}
