import { createInstance } from 'i18next';
import type { MessageKey } from '../../generated/messages';

export type { MessageKey };

export type Translate = (key: MessageKey, values?: Record<string, string | number>) => string;

export function createTranslator(tag: string, messages: Record<string, string>): Translate {
  const i18n = createInstance();
  void i18n.init({
    lng: tag,
    resources: { [tag]: { translation: messages } },
    fallbackLng: false,
    initAsync: false,
    keySeparator: false,
    nsSeparator: false,
    // Nothing is rendered as markup, and what a learner typed must stay as typed.
    interpolation: { escapeValue: false, skipOnVariables: true },
  });
  // Most messages have nothing to fill in, and a look-up through i18next would show in a tap's time.
  return (key, values) =>
    values ? i18n.t(key, { replace: values, count: values.count as number | undefined }) : messages[key]!;
}
