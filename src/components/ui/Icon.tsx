import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactElement } from 'react';

import { palette, size as sizes } from '@/theme';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

/** Decoration only: the control around an icon carries its name. */
export function Icon({
  name,
  size = sizes.icon,
  color = palette.text,
}: {
  name: IconName;
  size?: number;
  color?: string;
}): ReactElement {
  return <MaterialCommunityIcons name={name} size={size} color={color} aria-hidden />;
}
