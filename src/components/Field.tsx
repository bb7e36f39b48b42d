import { createContext, useContext, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/hooks/useLocale';
import type { Issue } from '@/models/issues';
import { palette, space } from '@/theme';

import { Words } from './Words';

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
        <Words kind="strong" color={issue && palette.error}>
          {label}
        </Words>
        {isRequired && <Words kind="small">{locale.t.form.required}</Words>}
      </View>
      {children}
      {issue && (
        <Words role="alert" aria-live="polite" color={palette.error}>
          {locale.issue(issue)}
        </Words>
      )}
      {hint && <Words kind="small">{hint}</Words>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  caption: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
});
