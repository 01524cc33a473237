import { type ReactElement, useState } from 'react';

import { ChoiceField } from '@/components/fields/ChoiceField';
import { DateField } from '@/components/fields/DateField';
import { TextField } from '@/components/fields/TextField';
import { useForm } from '@/components/form/useForm';
import { useToast } from '@/components/toast/useToast';
import { expenseDraft, readExpense } from '@/domain/forms/expenseForm';
import { CATEGORY_LABELS } from '@/domain/display/labels';
import { CATEGORY_IDS, type Expense } from '@/domain/records';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors';
import { useRecordEditor } from '@/store/useRecordEditor';
import { currencySymbol } from '@/utils/currencySymbol';
import { oneOf } from '@/utils/shape';

import { lastReadingHint, NoteInput, OdometerInput } from './entryFields';
import { type EntryFormProps, EntryPage, EntryRoute } from './EntryPage';

export function ExpenseForm({ id }: { id?: string }): ReactElement {
  return <EntryRoute kind="expense" id={id} Fields={ExpenseFields} />;
}

function ExpenseFields(props: EntryFormProps<Expense>): ReactElement {
  const { log } = props;
  const toast = useToast();
  const today = useAppSelector(selectToday);
  const editor = useRecordEditor(props.original);
  const { subject } = editor;
  const { display, original } = subject;
  const [lastReading] = useState(() => (original ? undefined : lastReadingHint(log, display)));

  const form = useForm({
    initial: () => expenseDraft(subject),
    keeper: editor.keeper,
    checks: { categoryId: oneOf(CATEGORY_IDS) },
    read: (draft) => readExpense(draft, subject, editor.entryContext(log.vehicle.id)),
    save: (record: Expense) => editor.save(record).then(() => toast({ message: 'Expense saved' })),
  });
  const { draft } = form;

  return (
    <EntryPage kind="expense" form={form} editor={editor} {...props}>
      <TextField
        label="Amount"
        numeric
        unit={currencySymbol((original ?? display.settings).currency)}
        autoFocus={!original}
        onSubmitEditing={form.submit}
        {...form.text('amount')}
      />
      <ChoiceField
        label="Category"
        options={CATEGORY_IDS}
        labels={CATEGORY_LABELS}
        value={draft.categoryId}
        onChange={form.set('categoryId')}
      />
      <DateField
        label="Date"
        mode="date"
        value={draft.date ?? original?.date ?? today}
        {...form.field('date')}
        onChange={form.set('date')}
      />
      <OdometerInput
        {...form.text('odometer')}
        display={display}
        hint={lastReading ? `Optional · ${lastReading}` : 'Optional'}
      />
      <NoteInput {...form.text('note')} />
    </EntryPage>
  );
}
