import { Fragment, useReducer, useState, type ReactElement, type ReactNode } from 'react';

import { useGroupForm, type GroupForm, type GroupTarget } from '@/hooks/group/useGroupForm';
import { useProducts } from '@/hooks/group/useProducts';
import { useHerd, useSettings } from '@/hooks/useBook';
import { useLocale } from '@/hooks/useLocale';
import { animalLabel } from '@/models/earTag';
import { USUAL_CAUSES } from '@/models/enums';
import { ASKS_FOR, type OrderField } from '@/models/group/order';

import { LeftOut } from './LeftOut';
import { DaysFields, PenSirePicker, SiresField } from './PenFields';
import { DateField } from '../form/DateField';
import { DialogTextField } from '../form/DialogTextField';
import { DiscardDialog } from '../form/DiscardGuard';
import { DoubtDialog } from '../form/DoubtDialog';
import { RefusalsContext } from '../form/Field';
import { NameField } from '../form/NameField';
import { AppText } from '../ui/AppText';
import { Button, TextButton } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Notice } from '../ui/Notice';
import { Working } from '../ui/Working';

function ProductField({ form }: { form: GroupForm }): ReactElement {
  return (
    <NameField
      isRequired
      label={useLocale().t.field.product}
      offered={useProducts()}
      {...form.bind('product')}
    />
  );
}

interface Props extends GroupTarget {
  onClose(): void;
  onSaved(): void;
  onUndone?(): void;
}

/** Asks for what one action needs, for one animal or for many, and says first whom it leaves out. */
export function GroupDialog({ onClose, onSaved, onUndone, ...target }: Props): ReactElement {
  const { t, cause, failure } = useLocale();
  const { flocks } = useHerd();
  const { currency } = useSettings();
  const { action, animals } = target;
  const form = useGroupForm(target, { onSaved, onUndone });
  const { draft, screening, bind } = form;
  const [isPicking, setPicking] = useState(action === 'mate' && draft.sireIds.length === 0);
  const [lookups, lookUp] = useReducer((count: number) => count + 1, 0);
  const [isLeaving, setLeaving] = useState(false);
  if (isLeaving) return <DiscardDialog onKeep={() => setLeaving(false)} onDiscard={onClose} />;
  if (isPicking) return <PenSirePicker form={form} onClose={() => setPicking(false)} />;
  if (form.asking) return <DoubtDialog asking={form.asking} />;

  const isOne = animals.length === 1;
  const fields: Record<OrderField, ReactNode> = {
    date: action !== 'mate' && <DateField isRequired label={t.field.date} {...bind('date')} />,
    lastDate: <DaysFields form={form} />,
    sireIds: <SiresField form={form} dams={screening?.suited ?? []} onAdd={() => setPicking(true)} />,
    flock: (
      <NameField
        label={t.field.flock}
        offered={flocks}
        {...bind('flock')}
        onChange={(flock) => form.change({ flock, isWithoutFlock: false })}
        none={
          animals.some(({ flock }) => flock !== null)
            ? {
                label: t.group.noFlock,
                isChosen: draft.isWithoutFlock,
                onChoose: () => form.change({ isWithoutFlock: true }),
              }
            : undefined
        }
      />
    ),
    buyer: <DialogTextField label={t.field.buyer} keyboard="name" {...bind('buyer')} />,
    salePrice: (
      <DialogTextField
        label={`${isOne ? t.field.salePrice : t.group.priceEach} (${currency})`}
        keyboard="number"
        {...bind('salePrice')}
      />
    ),
    cause: (
      <NameField
        label={t.field.cause}
        offered={USUAL_CAUSES[action === 'die' ? 'Dead' : 'Culled']}
        labelOf={cause}
        {...bind('cause')}
      />
    ),
    product: <ProductField form={form} />,
    note: <DialogTextField label={t.field.note} keyboard="phrase" {...bind('note')} />,
  };

  const count = screening?.suited.length ?? animals.length;
  const error = form.failure ? failure(form.failure) : form.readFailure && failure(form.readFailure, 'read');
  const leftOut = `${t.group.leftOut(animals.length - count)} · ${t.group.seeWhy}`;
  return (
    <Dialog
      title={t.group.action[action]}
      onDismiss={form.hasUnsavedChanges ? () => setLeaving(true) : onClose}
      footer={
        <>
          {form.isBusy && !isOne && <Working label={t.csv.step.saving} />}
          {error && <Notice tone="error" text={error} />}
          {count < animals.length && <TextButton icon="alert" label={leftOut} onPress={lookUp} />}
        </>
      }
      actions={
        <Button
          variant="primary"
          label={isOne ? t.action.save : t.group.saveFor(count)}
          onPress={form.save}
          disabled={form.isBusy || form.isScreening || count === 0}
        />
      }
    >
      <AppText variant="strong">{isOne ? animalLabel(animals[0]) : t.group.animals(animals.length)}</AppText>
      {screening && (
        <LeftOut
          screening={screening}
          insistsOn={draft.insistsOn}
          onInsist={(insistsOn) => form.change({ insistsOn })}
          news={lookups}
        />
      )}
      <RefusalsContext value={form.refusals}>
        {ASKS_FOR[action].map((field) => (
          <Fragment key={field}>{fields[field]}</Fragment>
        ))}
      </RefusalsContext>
    </Dialog>
  );
}
