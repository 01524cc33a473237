import type { Display } from '../display/display';
import type { VehicleLog } from '../garage/garage';

/** Something unusual but possible, which the driver confirms before it is saved. */
export interface Question {
  title: string;
  detail: string;
}

export type FormErrors<Draft> = Partial<Record<keyof Draft, string>>;

export type FormResult<Draft, Saved> =
  { record: Saved; questions: Question[] } | { errors: FormErrors<Draft> };

/** A field read from its text: a value, or the message to show under it. */
export type Read<T> = { value: T; error?: undefined } | { value?: undefined; error: string };

/** What stays fixed while a form is open. */
export interface FormSubject<Saved> {
  id: string;
  /** The record being edited, if it is not a new one. */
  original?: Saved;
  display: Display;
}

/** What an entry is checked against, at the moment of saving. */
export interface EntryContext {
  log: VehicleLog;
  now: number;
}

/** The values of all the fields, or the messages of those that have one. */
export function collect<Values>(fields: { [Name in keyof Values]: Read<Values[Name]> }):
  { values: Values } | { errors: FormErrors<Values> } {
  const values = {} as Values;
  const errors: FormErrors<Values> = {};
  for (const name of Object.keys(fields) as (keyof Values)[]) {
    const field = fields[name];
    if (field.error === undefined) values[name] = field.value as Values[typeof name];
    else errors[name] = field.error;
  }
  return Object.keys(errors).length > 0 ? { errors } : { values };
}
