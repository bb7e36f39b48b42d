import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

export function BulletList({
  heading,
  lines,
}: {
  heading: string;
  lines: readonly string[];
}): ReactElement | null {
  if (lines.length === 0) return null;
  return (
    <View>
      <AppText>{heading}</AppText>
      {lines.map((line) => (
        <AppText key={line} variant="strong">{`• ${line}`}</AppText>
      ))}
    </View>
  );
}
