import type { ReactNode } from 'react';

import { inTurns } from '@/i18n/unbroken';

const WORD_JOINER = '\u2060';
const NO_BREAK_SPACE = '\u00a0';

/** So that a line ends neither within a tag nor between a number and its unit. */
export function keepWhole(text: string): ReactNode {
  return inTurns(text)
    .map((part, turn) =>
      turn % 2 ? part.replaceAll('-', `-${WORD_JOINER}`).replace(' ', NO_BREAK_SPACE) : part,
    )
    .join('');
}
