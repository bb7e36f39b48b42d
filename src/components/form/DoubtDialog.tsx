import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { LinkRow } from '@/components/ui/LinkRow';
import type { Asking } from '@/hooks/form/useDoubts';
import { useHerd } from '@/hooks/useBook';
import { useLocale } from '@/hooks/useLocale';
import { describeCandidate } from '@/i18n/matingNotes';
import { withoutMatings } from '@/models/breeding/criaSire';
import { NO, UNKNOWN_SIRE, YES, type Doubt } from '@/models/doubts';
import { animalLabel } from '@/models/earTag';

function SireChoices({
  doubt,
  answer,
}: {
  doubt: Doubt & { asks: 'forSire' };
  answer: Asking['answer'];
}): ReactElement[] {
  const locale = useLocale();
  const herd = useHerd();
  const known = doubt.candidates.filter(({ sireId }) => herd.get(sireId));
  const unknown = doubt.candidates.find(({ sireId }) => sireId === null) ?? withoutMatings(null);
  return [...known, unknown].map((candidate) => {
    const sire = herd.get(candidate.sireId);
    const notes = [
      describeCandidate(candidate, locale),
      sire?.id === doubt.presentSireId && locale.t.form.presentSire,
    ].filter(Boolean);
    return (
      <LinkRow isOutlined key={candidate.sireId} onPress={() => answer(candidate.sireId ?? UNKNOWN_SIRE)}>
        <AppText variant="title">{sire ? animalLabel(sire) : locale.t.unknown}</AppText>
        {notes.length > 0 && <AppText variant="small">{notes.join(' · ')}</AppText>}
      </LinkRow>
    );
  });
}

/** Puts a save's doubt to the breeder. Nothing is saved until she has answered. */
export function DoubtDialog({
  asking,
  about,
}: {
  asking: Asking | null;
  about?: string;
}): ReactElement | null {
  const { t, issue } = useLocale();
  if (!asking) return null;
  const { doubt, answer, dismiss } = asking;
  const replaces = doubt.issue.code === 'replacesWeight' || doubt.issue.code === 'replacesMeasures';
  return (
    <Dialog
      key={doubt.key}
      title={
        doubt.issue.code === 'sireInDoubt' ? t.form.whoIsSire(doubt.issue.cria) : (about ?? t.form.doubtTitle)
      }
      dismissLabel={t.form.goBack}
      onDismiss={dismiss}
      actions={
        doubt.asks === 'toGoOn' && (
          <Button
            variant="primary"
            label={replaces ? t.shearing.replace : t.form.saveAnyway}
            onPress={() => answer(YES)}
          />
        )
      }
    >
      <AppText>{issue(doubt.issue)}</AppText>
      {doubt.asks === 'forSire' && <SireChoices doubt={doubt} answer={answer} />}
      {doubt.asks === 'yesOrNo' && (
        <ButtonRow>
          <Button variant="primary" label={t.yes} onPress={() => answer(YES)} />
          <Button variant="primary" label={t.no} onPress={() => answer(NO)} />
        </ButtonRow>
      )}
    </Dialog>
  );
}
