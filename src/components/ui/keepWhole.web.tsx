import type { ReactNode } from 'react';

import { inTurns } from '@/i18n/unbroken';

/** A browser can do it with no hidden marks, which would go along when a tag is copied. */
const WHOLE = { display: 'inline-block', maxWidth: '100%' };

export function keepWhole(text: string): ReactNode {
  return inTurns(text).map((part, turn) =>
    turn % 2 ? (
      <span key={turn} style={WHOLE}>
        {part}
      </span>
    ) : (
      part
    ),
  );
}
