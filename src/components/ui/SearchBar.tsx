import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { useLocale } from '@/hooks/useLocale';
import { palette, radius, size, space, textStyles } from '@/theme';

import { IconButton } from './Button';
import { Icon } from './Icon';

/** Paper's Searchbar always draws its magnifier as a 40 dp button, which no prop enlarges or removes. */
export function SearchBar({
  query,
  onChange,
  inputRef,
  children,
}: {
  inputRef?: Ref<TextInput>;
  /** A control at the end of the box. */
  children?: ReactNode;
  query: string;
  onChange(query: string): void;
}): ReactElement {
  const { t } = useLocale();
  return (
    <View style={styles.box}>
      <Icon name="magnify" color={palette.action} />
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={t.action.search}
        placeholder={t.list.searchHint}
        placeholderTextColor={palette.secondaryText}
        value={query}
        onChangeText={onChange}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {query !== '' && <IconButton icon="close" label={t.list.clearText} onPress={() => onChange('')} />}
      {children}
    </View>
  );
}

const { fontFamily, fontSize } = textStyles.body;

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: space.lg,
    marginBottom: space.sm,
    paddingLeft: space.md,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radius.field,
    backgroundColor: palette.raised,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    paddingHorizontal: space.sm,
    borderRadius: radius.field,
    color: palette.text,
    fontFamily,
    fontSize,
  },
});
