import type { ReactElement, Ref } from 'react';
import { StyleSheet, type TextInput as NativeTextInput } from 'react-native';
import { TextInput } from 'react-native-paper';

import { palette, radius, size, space } from '@/theme';

import { Field, type FieldProps } from './Field';

const KEYBOARDS = {
  code: { autoCapitalize: 'characters', autoCorrect: false },
  name: { autoCapitalize: 'words', autoCorrect: false },
  phrase: { autoCapitalize: 'sentences', autoCorrect: false },
  number: { inputMode: 'decimal' },
  digits: { inputMode: 'numeric' },
  prose: { multiline: true },
} as const;

interface Typing {
  value: string;
  onChange(text: string): void;
  /** The keyboard stays up afterwards. */
  onSubmit?(): void;
  inputRef?: Ref<NativeTextInput>;
  keyboard: keyof typeof KEYBOARDS;
}

/** The box alone, for a field that holds more than it. */
export function TextBox({
  label,
  placeholder,
  hasIssue,
  value,
  onChange,
  onSubmit,
  inputRef,
  keyboard,
}: Typing & { label: string; placeholder?: string; hasIssue: boolean }): ReactElement {
  return (
    <TextInput
      mode="outlined"
      aria-label={label}
      placeholder={placeholder}
      placeholderTextColor={palette.secondaryText}
      value={value}
      onChangeText={onChange}
      ref={inputRef}
      onSubmitEditing={onSubmit}
      // The number pads of iOS have no Enter key, and get one above them only if its type is named.
      returnKeyType={onSubmit && 'next'}
      // Not submitBehavior, which the web build ignores.
      blurOnSubmit={onSubmit && false}
      error={hasIssue}
      autoComplete="off"
      importantForAutofill="no"
      style={styles.input}
      contentStyle={keyboard === 'prose' && styles.prose}
      outlineStyle={styles.outline}
      {...KEYBOARDS[keyboard]}
    />
  );
}

export function TextField(props: FieldProps & Typing): ReactElement {
  return (
    <Field {...props}>
      <TextBox {...props} hasIssue={Boolean(props.issue)} />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { backgroundColor: palette.raised },
  prose: { minHeight: size.notes, paddingTop: space.md, paddingBottom: space.md },
  outline: { borderRadius: radius.field },
});
