import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { ToastContext } from '@/hooks/useToast';
import { palette, size, space } from '@/theme';

import { AppText } from './AppText';

const BASE_MS = 2000;
const MS_PER_CHARACTER = 60;

export function ToastHost({ children }: { children: ReactNode }): ReactElement {
  const [message, setMessage] = useState('');
  return (
    <ToastContext value={setMessage}>
      {children}
      {message !== '' && (
        <Snackbar
          key={message}
          visible
          duration={BASE_MS + MS_PER_CHARACTER * message.length}
          onDismiss={() => setMessage('')}
          pointerEvents="none"
          wrapperStyle={styles.aboveButtons}
        >
          <AppText color={palette.page}>{message}</AppText>
        </Snackbar>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({ aboveButtons: { bottom: size.fab + space.lg, pointerEvents: 'none' } });
