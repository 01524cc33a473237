import type { ReactElement } from 'react';

import { TextField, type TextFieldProps } from '@/components/fields/TextField';
import { type Display, figureText } from '@/domain/display/display';
import type { VehicleLog } from '@/domain/garage/garage';
import { currentOdometer } from '@/domain/distance/odometer';

type InputProps = Omit<TextFieldProps, 'label'>;

/** A new entry shows the last reading, to type the next one against. */
export function lastReadingHint(log: VehicleLog, display: Display): string | undefined {
  const km = currentOdometer(log);
  return km > 0 ? `Last: ${figureText(display.distance(km))}` : undefined;
}

export function OdometerInput({
  display,
  ...input
}: InputProps & { display: Display }): ReactElement {
  return <TextField label="Odometer" numeric unit={display.settings.distanceUnit} {...input} />;
}

export function NoteInput(input: InputProps): ReactElement {
  return <TextField label="Note" hint="Optional" multiline {...input} />;
}
