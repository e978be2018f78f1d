import { isolate } from '../../course/writing';
import { useInterfaceLanguage } from '../../i18n/interface';
import { useApp } from '../../state/hooks';

/** Names routes by their languages' own names: "English → Deutsch". */
export function useRouteName(): (routeId: string) => string {
  const { languages } = useApp().services.packs;
  const { rtl } = useInterfaceLanguage();
  return (routeId) =>
    routeId
      .split('-')
      .flatMap((code) => languages.filter((language) => language.code === code))
      .map((language) => (language.rtl === rtl ? language.nativeName : isolate(language.nativeName, language)))
      .join(rtl ? ' ← ' : ' → ');
}
