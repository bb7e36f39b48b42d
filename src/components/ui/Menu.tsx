import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { Menu as PaperMenu } from 'react-native-paper';

import { useLocale } from '@/hooks/useLocale';
import { palette, radius, size, space } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './Button';
import { Icon, type IconName } from './Icon';
import { useCoverScreen } from './OverlayHost';
import { acceptPress } from './presses';
import { Tappable } from './Tappable';
import { useAndroidBack } from './useAndroidBack';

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
  const close = () => setOpen(false);

  return (
    <View>
      <IconButton icon="dots-vertical" label={label} onPress={() => setOpen(true)} />
      {isOpen && <OpenMenu items={items} onClose={close} />}
    </View>
  );
}

/** Not Paper's Menu.Item, which cuts its title to one line. */
export function MenuRow({ icon, label, onPress }: MenuItem): ReactElement {
  return (
    <Tappable role="menuitem" aria-label={label} onPress={onPress} style={styles.item}>
      <Icon name={icon} color={palette.action} />
      <AppText>{label}</AppText>
    </Tappable>
  );
}

/** Mounted only while open: Paper's closing animation also runs on mount, and shuts a menu opened during it. */
function OpenMenu({ items, onClose }: { items: readonly MenuItem[]; onClose(): void }): ReactElement {
  const { t } = useLocale();
  useCoverScreen();
  // Paper closes on Back but lets the event go on, which would also leave the screen or the app.
  useAndroidBack(true, onClose);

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
          {items.map((item) => (
            <MenuRow key={item.label} {...item} onPress={() => choose(item)} />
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
