import { createContext, useContext, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/hooks/useLocale';
import type { Issue } from '@/models/issues';
import { palette, space } from '@/theme';

import { AppText } from '../ui/AppText';

/** Called by each field that has just been given an issue, so that the form can scroll to it. */
export const RevealContext = createContext<(field: View) => void>(() => {});

export interface FieldProps {
  label: string;
  isRequired?: boolean;
  hint?: string;
  issue?: Issue;
}

export function Field({
  label,
  isRequired,
  hint,
  issue,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const locale = useLocale();
  const reveal = useContext(RevealContext);
  const frame = useRef<View>(null);
  useEffect(() => {
    if (issue && frame.current) reveal(frame.current);
  }, [issue, reveal]);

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
      {hint && <AppText variant="small">{hint}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  caption: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
});
