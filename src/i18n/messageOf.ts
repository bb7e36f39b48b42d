import type { Failure } from '@/models/failure';

import type { Messages } from './en';
import type { Locale } from './locale';

export interface Message {
  tone: 'good' | 'caution' | 'error' | 'muted';
  text: string;
}

/** What she cancelled herself is no error. */
export function messageOf(
  failure: Failure,
  attempt: keyof Messages['errors']['attempt'],
  locale: Locale,
): Message {
  return { tone: failure.cause === 'cancelled' ? 'muted' : 'error', text: locale.failure(failure, attempt) };
}
