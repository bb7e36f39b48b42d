import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/hooks/useLocale';
import type { Issue } from '@/models/issues';
import { palette, size, space } from '@/theme';

import { AppText } from '../ui/AppText';
import { useRevealed } from '../ui/reveal';

/** Counts a form's refused saves, after each of which a field with an issue comes into view again. */
export const RefusalsContext = createContext(0);

export interface FieldProps {
  label: string;
  isRequired?: boolean;
  hint?: string;
  issue?: Issue;
  /** A small control on the same line, where there is room. */
  beside?: ReactNode;
}

export function Field({
  label,
  isRequired,
  hint,
  issue,
  beside,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const locale = useLocale();
  const refusals = useContext(RefusalsContext);
  const frame = useRevealed(issue && refusals + 1);

  return (
    <View ref={frame} collapsable={false} style={styles.field}>
      <View style={styles.caption}>
        <AppText variant="strong" color={issue && palette.error}>
          {label}
        </AppText>
        {isRequired && <AppText variant="small">{locale.t.form.required}</AppText>}
      </View>
      {beside ? (
        <View style={styles.line}>
          <View style={styles.main}>{children}</View>
          <View style={styles.beside}>{beside}</View>
        </View>
      ) : (
        children
      )}
      {issue && (
        <AppText role="alert" aria-live="polite" color={palette.error}>
          {locale.issue(issue)}
        </AppText>
      )}
      {issue?.code === 'tagUsed' && (
        <AppText color={palette.error}>{locale.t.form.tagOf(issue.animal)}</AppText>
      )}
      {hint && <AppText variant="small">{hint}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  main: { flexGrow: 1, flexBasis: size.halfField + space.xxl },
  beside: { flexGrow: 1, flexBasis: size.halfButton + space.lg },
  caption: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
});
