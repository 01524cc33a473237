import type { ReactElement, ReactNode } from 'react';

import { FormPage } from '@/components/form/FormPage';
import type { Form } from '@/components/form/useForm';
import { figureText } from '@/domain/display/display';
import { costOf } from '@/domain/garage/entries';
import type { VehicleLog } from '@/domain/garage/garage';
import { KIND_LABELS } from '@/domain/display/labels';
import type { Expense, FillUp } from '@/domain/records';
import type { RecordEditor } from '@/store/useRecordEditor';
import { formatDay } from '@/utils/calendar';

export interface EntryFormProps<Saved> {
  log: VehicleLog;
  original?: Saved;
  onClose: () => void;
  /** Called with a confirmation once a save or a delete is stored. */
  onDone: (message: string) => void;
}

interface Props<Draft, Saved extends FillUp | Expense> extends EntryFormProps<Saved> {
  kind: Saved['kind'];
  form: Form<Draft>;
  editor: RecordEditor<Saved>;
  children: ReactNode;
}

const DELETED = { fillUp: 'Fill-up deleted', expense: 'Expense deleted' };

/** The page around a fill-up's or an expense's fields. */
export function EntryPage<Draft, Saved extends FillUp | Expense>({
  kind,
  log,
  original,
  form,
  editor,
  onClose,
  onDone,
  children,
}: Props<Draft, Saved>): ReactElement {
  const { display } = editor.subject;
  const deletion = original && {
    warning: `${figureText(display.money(costOf(original), original.currency))} on ${formatDay(original.date)}.`,
    run: () => editor.remove(original).then(() => onDone(DELETED[kind])),
  };
  return (
    <FormPage
      noun={KIND_LABELS[kind]}
      subtitle={log.vehicle.name}
      form={form}
      onClose={onClose}
      deletion={deletion}
    >
      {children}
    </FormPage>
  );
}
