import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space, tones, type Tone } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useRevealed } from './reveal';

type NoticeTone = Exclude<Tone, 'plain'>;

const ICONS: Record<NoticeTone, IconName> = {
  good: 'check-circle',
  caution: 'alert',
  error: 'alert-circle',
  muted: 'information',
};

interface Props {
  tone: NoticeTone;
  title?: string;
  text: string;
  /** It answers something that the breeder has just done, and so scrolls into view. */
  scrollsIntoView?: boolean;
}

export function Notice({ tone, title, text, scrollsIntoView }: Props): ReactElement {
  const { color, backgroundColor } = tones[tone];
  return (
    <View
      ref={useRevealed(scrollsIntoView && text)}
      role={tone === 'error' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor }]}
    >
      <Icon name={ICONS[tone]} color={color} />
      <View style={styles.text}>
        {title && (
          <AppText variant="strong" color={color}>
            {title}
          </AppText>
        )}
        <AppText color={color}>{text}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.sm, padding: space.md, borderRadius: radius.field },
  text: { flex: 1 },
});
