import { ROLES } from '../../src/course/roles';

export const LABEL = `[${Object.keys(ROLES).join('')}][2-9]?[b-h]?`;

const WHOLE_LABEL = new RegExp(`^${LABEL}$`);

export interface Label {
  /** As written: `O2b`. */
  name: string;
  /** Without the digit: `Ob`. */
  label: string;
  /** 0 for the main clause. */
  clause: number;
}

export function parseLabel(name: string): Label | undefined {
  if (!WHOLE_LABEL.test(name)) return undefined;
  return { name, label: name.replace(/\d/, ''), clause: Number(/\d/.exec(name) ?? 1) - 1 };
}
