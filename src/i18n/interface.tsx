import { createContext, type ReactElement, type ReactNode, useContext, useMemo } from 'react';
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

interface Props {
  pack: { language: TextLanguage; ui: Record<string, string> };
  children: ReactNode;
}

export function InterfaceProvider({ pack: { language, ui }, children }: Props): ReactElement {
  const value = useMemo(() => ({ language, t: createTranslator(language.tag, ui) }), [language, ui]);
  return <InterfaceContext value={value}>{children}</InterfaceContext>;
}

export function useInterfaceLanguage(): TextLanguage {
  return useContext(InterfaceContext)!.language;
}

export function useTranslate(): Translate {
  return useContext(InterfaceContext)!.t;
}
