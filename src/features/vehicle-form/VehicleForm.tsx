import { type ReactElement, useState } from 'react';

import { ChoiceField } from '@/components/fields/ChoiceField';
import { TextField } from '@/components/fields/TextField';
import { FormPage } from '@/components/form/FormPage';
import { useForm } from '@/components/form/useForm';
import { GonePage } from '@/components/sheets/GonePage';
import { useNavigate } from '@/components/useNavigate';
import type { Display } from '@/domain/display/display';
import { capacityField, readVehicle, vehicleDraft, withFuelType } from '@/domain/forms/vehicleForm';
import { findLog, type VehicleLog } from '@/domain/garage/garage';
import { FUEL_TYPE_LABELS, VEHICLE_TYPE_LABELS } from '@/domain/display/labels';
import { FUEL_TYPES, type Vehicle, VEHICLE_TYPES } from '@/domain/records';
import { useGetState } from '@/store/hooks';
import { selectGarage, selectLogs } from '@/store/selectors';
import { useRecordEditor } from '@/store/useRecordEditor';
import { oneOf } from '@/utils/shape';

function deleteWarning({ vehicle, fillUps, expenses }: VehicleLog, display: Display): string {
  const total = fillUps.length + expenses.length;
  if (total === 0) return `${vehicle.name} has no entries.`;
  const parts = `${display.count(fillUps.length, 'fill-up')} and ${display.count(expenses.length, 'expense')}`;
  return `${vehicle.name} will be deleted with its ${display.count(total, 'entry', 'entries')} (${parts}).`;
}

/** Edits the vehicle with this id, or else makes a new one. */
export function VehicleForm({ id }: { id?: string }): ReactElement {
  const getState = useGetState();
  const [log] = useState(() => findLog(selectGarage(getState()), id));
  return id && !log ? <GonePage noun="vehicle" /> : <VehicleFields log={log} />;
}

function VehicleFields({ log }: { log?: VehicleLog }): ReactElement {
  const getState = useGetState();
  const navigate = useNavigate();
  const editor = useRecordEditor(log?.vehicle);
  const { subject } = editor;
  const { display } = subject;
  const form = useForm({
    initial: () => vehicleDraft(subject),
    keeper: editor.keeper,
    checks: { type: oneOf(VEHICLE_TYPES), fuelType: oneOf(FUEL_TYPES) },
    read: (draft) => readVehicle(draft, subject, Date.now()),
    save: (record: Vehicle) => editor.save(record),
    leave: () => {
      // The first vehicle leads to its Dashboard, and deleting the last to the empty Garage.
      const { length } = selectLogs(getState());
      if (length === (log ? 0 : 1)) navigate.open('Home');
      else navigate.close();
    },
  });
  const { draft } = form;

  return (
    <FormPage
      noun="vehicle"
      form={form}
      deletion={
        log &&
        ((confirm) =>
          editor.remove(log.vehicle, (garage) =>
            confirm(deleteWarning(findLog(garage, subject.id) ?? log, display)),
          ))
      }
    >
      <TextField
        label="Name"
        placeholder="What you call it"
        autoFocus={!log}
        onNext={() => form.focus('startOdometer')}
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
