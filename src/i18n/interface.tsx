import { createContext, type ReactElement, type ReactNode, useContext, useLayoutEffect, useMemo } from 'react';
import { Platform } from 'react-native';
import { createTranslator, type Translate } from './translator';

/** What text needs to know of its language. */
export interface TextLanguage {
  tag: string;
  rtl: boolean;
  nativeName: string;
}

interface Interface {
  language: TextLanguage;
  t: Translate;
}

const InterfaceContext = createContext<Interface | undefined>(undefined);

/** While a route is being chosen, its interface lies over the saved one. A web page has the language of the latest. */
const shown = new Set<{ tag: string }>();

interface Props {
  pack: { language: TextLanguage; ui: Record<string, string> };
  children: ReactNode;
}

export function InterfaceProvider({ pack: { language, ui }, children }: Props): ReactElement {
  const value = useMemo(() => ({ language, t: createTranslator(language.tag, ui) }), [language, ui]);
  useLayoutEffect(() => {
    if (Platform.OS !== 'web') return undefined;
    const page = document.documentElement;
    const mine = { tag: language.tag };
    const showLatest = (): void => void (page.lang = [...shown].at(-1)?.tag ?? '');
    shown.add(mine);
    showLatest();
    return () => {
      shown.delete(mine);
      showLatest();
    };
  }, [language]);
  return <InterfaceContext value={value}>{children}</InterfaceContext>;
}

export function useInterfaceLanguage(): TextLanguage {
  return useContext(InterfaceContext)!.language;
}

export function useTranslate(): Translate {
  return useContext(InterfaceContext)!.t;
}
