import type { ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useStore } from 'zustand';

import { palette, radius, size, space } from '@/theme';

import { AppText } from './AppText';
import { Tappable } from './Tappable';
import { useToastControl } from './ToastProvider';

const BASE_MS = 2000;
const BASE_WITH_ACTION_MS = 8000;
const MS_PER_CHARACTER = 60;

function CurrentToast(): ReactElement | null {
  const { current, dismiss } = useToastControl();
  const toast = useStore(current);
  if (!toast) return null;

  const { id, message, action } = toast;
  function act(): void {
    // In this order, so that the action can send a toast of its own.
    dismiss();
    action?.onPress();
  }
  return (
    <Snackbar
      key={id}
      visible
      duration={(action ? BASE_WITH_ACTION_MS : BASE_MS) + MS_PER_CHARACTER * message.length}
      onDismiss={dismiss}
      pointerEvents={action ? 'auto' : 'none'}
      wrapperStyle={[styles.aboveButtons, !action && styles.letsTapsThrough]}
      style={styles.bar}
      contentStyle={styles.content}
    >
      <View style={styles.row}>
        <AppText color={palette.page} style={styles.message}>
          {message}
        </AppText>
        {/* Not Paper's action, which is 40 dp high and keeps to one line. */}
        {action && (
          <Tappable aria-label={action.label} onPress={act} style={styles.action}>
            <AppText variant="strong" color={palette.selected}>
              {action.label}
            </AppText>
          </Tappable>
        )}
      </View>
    </Snackbar>
  );
}

/** Always mounted, since it learns of the keyboard only by seeing it open. */
export function ToastBar(): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.layer]}>
      <View style={styles.layer}>
        <CurrentToast />
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, pointerEvents: 'box-none' },
  aboveButtons: { bottom: size.fab + space.lg },
  letsTapsThrough: { pointerEvents: 'none' },
  bar: { borderRadius: radius.field },
  content: { marginVertical: 0 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.sm,
  },
  message: { flexBasis: '60%', flexGrow: 1, paddingVertical: space.md },
  action: { alignItems: 'center', paddingHorizontal: space.xs },
});
