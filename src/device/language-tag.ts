/** Retired, regional and three-letter codes that devices report, by the course's code. */
// prettier-ignore
const OTHER_CODES: Record<string, string> = {
  af: 'afr', am: 'amh', ar: 'ara arb', az: 'aze', be: 'bel', bg: 'bul', bn: 'ben', bs: 'bos', ca: 'cat', cs: 'ces cze',
  cy: 'cym', da: 'dan', de: 'deu ger', el: 'ell gre', en: 'eng', es: 'spa', et: 'est', eu: 'eus', fa: 'fas per pes',
  fi: 'fin', fr: 'fra fre', ga: 'gle', gl: 'glg', gu: 'guj', he: 'iw heb', hi: 'hin', hr: 'hrv', hu: 'hun', hy: 'hye',
  id: 'in ind', is: 'isl', it: 'ita', ja: 'jpn', ka: 'kat', kk: 'kaz', km: 'khm', kn: 'kan', ko: 'kor', lt: 'lit',
  lv: 'lav', mk: 'mkd', ml: 'mal', mn: 'mon', mr: 'mar', ms: 'msa may', my: 'mya', nb: 'no nob nor', ne: 'nep',
  nl: 'nld dut', pa: 'pan', pl: 'pol', pt: 'por', ro: 'ron rum', ru: 'rus', si: 'sin', sk: 'slk', sl: 'slv', sq: 'sqi',
  sr: 'srp', sv: 'swe', sw: 'swa swh', ta: 'tam', te: 'tel', th: 'tha', tl: 'fil tgl', tr: 'tur', uk: 'ukr', ur: 'urd',
  uz: 'uzb', vi: 'vie', yi: 'ji yid', zh: 'cmn zho chi',
};

const ALIASES = new Map(
  Object.entries(OTHER_CODES).flatMap(([code, others]) => others.split(' ').map((other) => [other, code] as const)),
);

export function subtags(tag: string): string[] {
  return tag.toLowerCase().split(/[-_#]+/);
}

/** The course's code for a device's tag: `iw-IL` gives `he`, and `eng-US-f000` gives `en`. */
export function languageCode(tag: string): string {
  const [primary = ''] = subtags(tag);
  return ALIASES.get(primary) ?? primary;
}
