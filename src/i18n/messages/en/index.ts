import { common } from './common';
import { entries } from './entries';
import { home } from './home';
import { lookups } from './lookups';
import { validation } from './validation';

export const en = { common, entries, home, lookups, validation };

/** Every other catalog is typed against the English one. */
export type Messages = typeof en;
