import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { BackHandler, Platform, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { Menu as PaperMenu } from 'react-native-paper';

import { useLocale } from '@/hooks/useLocale';
import { palette, radius, size, space } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './Button';
import { Icon, type IconName } from './Icon';
import { useCoverScreen } from './OverlayHost';
import { acceptPress } from './presses';
import { Tappable } from './Tappable';

export interface MenuItem {
  icon: IconName;
  label: string;
  onPress(): void;
}

interface Props {
  label: string;
  items: readonly MenuItem[];
}

/** A three-dot button, named by `label`, that opens a list of actions. */
export function Menu({ label, items }: Props): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const close = useCallback(() => setOpen(false), []);

  return (
    <View>
      <IconButton icon="dots-vertical" label={label} onPress={() => setOpen(true)} />
      {isOpen && <OpenMenu items={items} onClose={close} />}
    </View>
  );
}

/** Mounted only while open: Paper's closing animation also runs on mount, and shuts a menu opened during it. */
function OpenMenu({ items, onClose }: { items: readonly MenuItem[]; onClose(): void }): ReactElement {
  const { t } = useLocale();
  useCoverScreen();
  // Paper closes on Back but lets the event go on, which would also leave the screen or the app.
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  function choose(item: MenuItem): void {
    onClose();
    item.onPress();
  }
  return (
    <View style={styles.overButton}>
      <PaperMenu
        visible
        anchor={ANCHOR}
        anchorPosition="bottom"
        onDismiss={(event?: GestureResponderEvent) => acceptPress(event) && onClose()}
        overlayAccessibilityLabel={t.action.dismiss}
        theme={AT_ONCE}
        contentStyle={styles.sheet}
      >
        <View role="menu">
          {/* Not Paper's Menu.Item, which cuts its title to one line. */}
          {items.map((item) => (
            <Tappable
              key={item.label}
              role="menuitem"
              aria-label={item.label}
              onPress={() => choose(item)}
              style={styles.item}
            >
              <Icon name={item.icon} color={palette.action} />
              <AppText>{item.label}</AppText>
            </Tappable>
          ))}
        </View>
      </PaperMenu>
    </View>
  );
}

const styles = StyleSheet.create({
  overButton: { position: 'absolute', pointerEvents: 'none' },
  anchor: { width: size.touch, height: size.touch },
  sheet: { maxWidth: size.menu, borderRadius: radius.field, borderWidth: 1, borderColor: palette.border },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.md,
    paddingLeft: space.lg,
    paddingRight: space.xl,
    paddingVertical: space.md,
  },
});

const ANCHOR = <View style={styles.anchor} />;
const AT_ONCE = { animation: { scale: 0 } };
