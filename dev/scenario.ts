const SCENARIOS = [
  'trial',
  'purchased',
  'cancelled',
  'pending',
  'error',
  'no-offer',
  'lapsed',
  'premium',
  'restorable',
] as const;

/** How the local store behaves. docs/release.md describes each. */
export type Scenario = (typeof SCENARIOS)[number];

export function asScenario(name: string | null | undefined): Scenario | undefined {
  return SCENARIOS.find((scenario) => scenario === name);
}

/** Reads a link such as `/?store=pending`. */
export function scenarioInLink(link: string | null): Scenario | undefined {
  const name = link && new URL(link).searchParams.get('store');
  if (name && !asScenario(name)) console.warn(`?store=${name} is unknown. Use one of: ${SCENARIOS.join(', ')}.`);
  return asScenario(name);
}
