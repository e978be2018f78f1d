export const ROLES = {
  S: 'subject',
  V: 'verb',
  O: 'object',
  C: 'complement',
  T: 'time',
  P: 'place',
  R: 'receiver',
  A: 'topic',
  E: 'experiencer',
  M: 'manner',
  L: 'link',
  X: 'other',
} as const;

export type Role = (typeof ROLES)[keyof typeof ROLES];

/** The six roles that have a colour of their own. */
export const MAIN_ROLES = ['subject', 'verb', 'object', 'complement', 'time', 'place'] as const;

export type Band = (typeof MAIN_ROLES)[number] | 'other';

export function roleOf(label: string): Role {
  return ROLES[label[0] as keyof typeof ROLES];
}

export function bandOf(role: Role): Band {
  return role === 'receiver' ? 'object' : (MAIN_ROLES.find((main) => main === role) ?? 'other');
}
