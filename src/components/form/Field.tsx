import { createContext, useContext, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/hooks/useLocale';
import type { Issue } from '@/models/issues';
import { palette, space } from '@/theme';

import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';

/** After each refused save, a field with an issue asks the form to scroll to it. */
export const RevealContext = createContext<{ reveal(field: View): void; refusals: number }>({
  reveal: () => {},
  refusals: 0,
});

export interface FieldProps {
  label: string;
  isRequired?: boolean;
  hint?: string;
  issue?: Issue;
  /** Shown unless there is an issue. It does not stop a save. */
  warning?: Issue;
}

export function Field({
  label,
  isRequired,
  hint,
  issue,
  warning,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const locale = useLocale();
  const { reveal, refusals } = useContext(RevealContext);
  const frame = useRef<View>(null);
  const hasIssue = issue !== undefined;
  useEffect(() => {
    if (hasIssue && frame.current) reveal(frame.current);
  }, [hasIssue, reveal, refusals]);

  return (
    <View ref={frame} collapsable={false} style={styles.field}>
      <View style={styles.caption}>
        <AppText variant="strong" color={issue && palette.error}>
          {label}
        </AppText>
        {isRequired && <AppText variant="small">{locale.t.form.required}</AppText>}
      </View>
      {children}
      {issue && (
        <AppText role="alert" aria-live="polite" color={palette.error}>
          {locale.issue(issue)}
        </AppText>
      )}
      {!issue && warning && <Notice tone="caution" text={locale.issue(warning)} />}
      {hint && <AppText variant="small">{hint}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  caption: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
});
