import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { palette } from '@/theme';

import { AppText } from './AppText';
import { WrapRow } from './WrapRow';

/** Names the work in progress. */
export function Working({ label }: { label: string }): ReactElement {
  return (
    <WrapRow>
      <ActivityIndicator aria-label={label} color={palette.action} />
      <AppText aria-live="polite">{label}</AppText>
    </WrapRow>
  );
}
