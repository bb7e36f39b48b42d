import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocale } from '@/hooks/useLocale';
import { palette, size, space } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './Button';
import { RevealingScrollView } from './RevealingScrollView';

interface PageProps {
  title: string;
  /** Read out when it changes. */
  subtitle?: string;
  onBack?(): void;
  headerRight?: ReactNode;
  /** Stays in view under the content, and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen: clear of the system bars, and of the keyboard, which Android draws over the app. */
export function Page({ title, subtitle, onBack, headerRight, footer, children }: PageProps): ReactElement {
  const { t } = useLocale();
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.page,
        { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left },
      ]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.column}>
        <View style={styles.header}>
          {onBack && <IconButton icon="arrow-left" label={t.action.back} onPress={onBack} />}
          <View style={[styles.title, !onBack && styles.firstTitle]}>
            <AppText variant="heading" role="heading" maxFontSizeMultiplier={1.3}>
              {title}
            </AppText>
            {subtitle && (
              <AppText variant="label" color={palette.secondaryText} aria-live="polite">
                {subtitle}
              </AppText>
            )}
          </View>
          {headerRight}
        </View>
        <View style={styles.content}>{children}</View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

export function PageScrollView({ children }: { children: ReactNode }): ReactElement {
  return <RevealingScrollView contentContainerStyle={styles.stack}>{children}</RevealingScrollView>;
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.page },
  column: { flex: 1, width: '100%', maxWidth: size.maxPage, alignSelf: 'center' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: size.touch + space.sm,
    padding: space.xs,
  },
  title: { flex: 1, minWidth: 0 },
  firstTitle: { paddingLeft: space.md },
  content: { flex: 1 },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
  },
  stack: { gap: space.lg, padding: space.lg, paddingTop: space.sm, paddingBottom: space.xxl },
});
