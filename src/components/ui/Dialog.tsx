import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { useLocale } from '@/hooks/useLocale';
import { palette, radius, size, space } from '@/theme';

import { AppText } from './AppText';
import { Button, ButtonRow } from './Button';
import { useCoverScreen } from './OverlayHost';
import { acceptPress } from './presses';
import { RevealingScrollView } from './RevealingScrollView';

interface Props {
  title: string;
  onDismiss(): void;
  dismissLabel?: string;
  actions?: ReactNode;
  /** Stays in view with the buttons, since it says why they wait. */
  footer?: ReactNode;
  children: ReactNode;
}

/**
 * A dialog, shown while it is rendered. Its buttons stay in view, so put first what must be read before them.
 * Use `DialogTextField` for typing in one.
 */
export function Dialog({ title, onDismiss, dismissLabel, actions, footer, children }: Props): ReactElement {
  const { t } = useLocale();
  useCoverScreen();
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>
          <Modal
            visible
            onDismiss={(event?: GestureResponderEvent) => acceptPress(event) && onDismiss()}
            overlayAccessibilityLabel={t.action.dismiss}
            contentContainerStyle={styles.dialog}
          >
            <View role="dialog" aria-modal aria-label={title} style={styles.frame}>
              <RevealingScrollView tabIndex={0} style={styles.body} contentContainerStyle={styles.content}>
                <AppText variant="heading" role="heading" aria-level={2}>
                  {title}
                </AppText>
                {children}
              </RevealingScrollView>
              <RevealingScrollView contentContainerStyle={styles.footer}>
                {footer}
                <ButtonRow>
                  <Button label={dismissLabel ?? t.action.cancel} onPress={onDismiss} />
                  {actions}
                </ButtonRow>
              </RevealingScrollView>
            </View>
          </Modal>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  dialog: {
    alignSelf: 'center',
    width: '92%',
    maxWidth: size.maxPage,
    // Not maxHeight: on iOS Paper applies that to an inner view, and so shortens every dialog.
    flexShrink: 1,
    marginVertical: space.lg,
    borderRadius: radius.card,
    backgroundColor: palette.page,
  },
  frame: { flexShrink: 1 },
  // The text gives way first. The footer scrolls only where the keyboard leaves too little room for it.
  body: { flexShrink: 100_000 },
  content: { gap: space.md, padding: space.lg + space.xs, paddingBottom: space.md },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg + space.xs,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: palette.hairline,
  },
});
