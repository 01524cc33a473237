import type { ReactElement } from 'react';

import { ChoiceField } from '@/components/fields/ChoiceField';
import { TextField } from '@/components/fields/TextField';
import { FormPage } from '@/components/form/FormPage';
import { useForm } from '@/components/form/useForm';
import type { Display } from '@/domain/display/display';
import { capacityField, readVehicle, vehicleDraft, withFuelType } from '@/domain/forms/vehicleForm';
import type { VehicleLog } from '@/domain/garage/garage';
import { FUEL_TYPE_LABELS, VEHICLE_TYPE_LABELS } from '@/domain/display/labels';
import { FUEL_TYPES, type Vehicle, VEHICLE_TYPES } from '@/domain/records';
import { useRecordEditor } from '@/store/useRecordEditor';

interface Props {
  /** The vehicle to edit, if it is not a new one. */
  log?: VehicleLog;
  onClose: () => void;
  onDone: () => void;
}

function deleteWarning({ vehicle, fillUps, expenses }: VehicleLog, display: Display): string {
  const total = fillUps.length + expenses.length;
  if (total === 0) return `${vehicle.name} has no entries.`;
  const parts = `${display.count(fillUps.length, 'fill-up')} and ${display.count(expenses.length, 'expense')}`;
  return `${vehicle.name} will be deleted with its ${display.count(total, 'entry', 'entries')} (${parts}).`;
}

export function VehicleForm({ log, onClose, onDone }: Props): ReactElement {
  const editor = useRecordEditor(log?.vehicle);
  const { subject } = editor;
  const { display } = subject;
  const form = useForm({
    initial: () => vehicleDraft(subject),
    read: (draft) => readVehicle(draft, subject, Date.now()),
    save: (record: Vehicle) => editor.save(record).then(onDone),
  });
  const { draft } = form;

  return (
    <FormPage
      noun="vehicle"
      form={form}
      onClose={onClose}
      deletion={
        log && {
          warning: deleteWarning(log, display),
          run: () => editor.remove(log.vehicle).then(onDone),
        }
      }
    >
      <TextField
        label="Name"
        placeholder="What you call it"
        autoFocus={!log}
        onSubmitEditing={() => form.focus('startOdometer')}
        {...form.text('name')}
      />
      <TextField
        label="Starting odometer"
        hint="Optional"
        numeric
        unit={display.settings.distanceUnit}
        onSubmitEditing={form.submit}
        {...form.text('startOdometer')}
      />
      <ChoiceField
        label="Type"
        options={VEHICLE_TYPES}
        labels={VEHICLE_TYPE_LABELS}
        value={draft.type}
        onChange={form.set('type')}
      />
      <ChoiceField
        label="Fuel type"
        options={FUEL_TYPES}
        labels={FUEL_TYPE_LABELS}
        value={draft.fuelType}
        onChange={(fuelType) => form.update((old) => withFuelType(old, fuelType))}
      />
      <TextField
        label="Tank capacity"
        hint="Optional"
        numeric
        unit={capacityField(display, draft.fuelType).unit}
        onSubmitEditing={form.submit}
        {...form.text('tankCapacity')}
      />
    </FormPage>
  );
}
