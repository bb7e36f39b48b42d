import {
  createContext,
  useContext,
  useLayoutEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

const OverlayCountContext = createContext<Dispatch<SetStateAction<number>>>(() => {});

/** Draws dialogs and menus over its children. They can use every context that is provided above it. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [overlayCount, setOverlayCount] = useState(0);
  const isCovered = overlayCount > 0;
  return (
    <OverlayCountContext value={setOverlayCount}>
      <Portal.Host>
        {/* Paper marks its overlays as modal only for iOS, and only among their own siblings. */}
        <View
          aria-hidden={isCovered}
          collapsable={false}
          style={styles.screen}
          {...(Platform.OS === 'web' && { inert: isCovered })}
        >
          {children}
        </View>
      </Portal.Host>
    </OverlayCountContext>
  );
}

/** While the caller is mounted, the screen behind it is out of reach of screen readers and of the Tab key. */
export function useCoverScreen(): void {
  const setOverlayCount = useContext(OverlayCountContext);
  useLayoutEffect(() => {
    // KeyboardAvoidingView knows only of a keyboard that opens after it mounts.
    Keyboard.dismiss();
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, [setOverlayCount]);
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
