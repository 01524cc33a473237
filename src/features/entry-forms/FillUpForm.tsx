import { type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { DateField } from '@/components/fields/DateField';
import { SwitchRow } from '@/components/fields/SwitchRow';
import { TextField, type TextFieldProps } from '@/components/fields/TextField';
import { useForm } from '@/components/form/useForm';
import { useToast } from '@/components/toast/useToast';
import { figureText, NO_ECONOMY_LABELS } from '@/domain/display/display';
import { fillUpDraft, fillUpPumpFields, readFillUp } from '@/domain/forms/fillUpForm';
import { editPump, type PumpName } from '@/domain/forms/pump';
import type { FillUp } from '@/domain/records';
import { useGetState } from '@/store/hooks';
import { selectDisplay, selectHistory } from '@/store/selectors';
import type { RootState } from '@/store/store';
import { useRecordEditor } from '@/store/useRecordEditor';
import { figureWidth, layout, space } from '@/styles';
import { currencySymbol } from '@/utils/currencySymbol';
import { localTimestamp, wallTimeOf } from '@/utils/timestamp';

import { lastReadingHint, NoteInput, OdometerInput } from './entryFields';
import { type EntryFormProps, EntryPage, EntryRoute, withFuelType } from './EntryPage';

function confirmation(state: RootState, id: string): string {
  const history = selectHistory(state);
  const outcome =
    history?.outcomes[history.log.fillUps.findLastIndex(({ record }) => record.id === id)];
  if (!outcome) return 'Fill-up saved';
  return `Fill-up saved · ${typeof outcome === 'string' ? NO_ECONOMY_LABELS[outcome] : figureText(selectDisplay(state).economy(outcome))}`;
}

export function FillUpForm({ id }: { id?: string }): ReactElement {
  return <EntryRoute kind="fillUp" id={id} Fields={FillUpFields} />;
}

function FillUpFields(props: EntryFormProps<FillUp>): ReactElement {
  const { log } = props;
  const toast = useToast();
  const getState = useGetState();
  const { fontScale } = useWindowDimensions();
  const editor = useRecordEditor(props.original);
  const { subject } = editor;
  const { display, original } = subject;
  const [opened] = useState(() => ({
    date: wallTimeOf(original?.date ?? localTimestamp(Date.now())),
    fields: fillUpPumpFields(subject, log),
    lastReading: original ? undefined : lastReadingHint(log, display),
  }));

  const form = useForm({
    initial: () => fillUpDraft(subject, log),
    keeper: editor.keeper,
    bookkeeping: ['edited', 'computed'],
    read: (draft) => {
      const { log: current, now } = editor.entryContext(log.vehicle.id);
      return readFillUp(draft, subject, { log: withFuelType(current, log.vehicle.fuelType), now });
    },
    save: async (record: FillUp) => {
      await editor.save(record);
      toast({ message: confirmation(getState(), record.id) });
    },
  });
  const { draft } = form;
  const showsLastPrice = !original && draft.price !== '' && draft.price === form.start.price;

  const pump = (name: PumpName): Omit<TextFieldProps, 'label'> => ({
    ...form.text(name),
    numeric: true,
    selectOnFocus: name === 'price' || draft.computed === name,
    hint:
      draft.computed === name
        ? 'Computed'
        : name === 'price' && showsLastPrice
          ? 'Last price'
          : undefined,
    onChangeText: (text) => form.update((old) => editPump(old, name, text, opened.fields)),
    onSubmitEditing: form.submit,
  });
  const symbol = currencySymbol((original ?? display.settings).currency);
  const { unit } = opened.fields.volume;
  const sideBySide = (suffix: string): Pick<TextFieldProps, 'unit' | 'style'> => ({
    unit: suffix,
    style: {
      flexGrow: 1,
      flexShrink: 1,
      flexBasis:
        figureWidth('0000.0000', 'title', fontScale) +
        figureWidth(suffix, 'detail', fontScale) +
        space.xl,
    },
  });

  return (
    <EntryPage kind="fillUp" form={form} editor={editor} {...props}>
      <OdometerInput
        {...form.text('odometer')}
        display={display}
        hint={opened.lastReading}
        autoFocus={!original}
        onNext={() => form.focus('volume')}
      />
      <TextField label="Volume" unit={unit} {...pump('volume')} />
      <View style={layout.columns}>
        <TextField label="Price" {...sideBySide(`${symbol}/${unit}`)} {...pump('price')} />
        <TextField label="Total" {...sideBySide(symbol)} {...pump('total')} />
      </View>
      <SwitchRow
        label="Full tank"
        hint="Turn off for a partial fill"
        value={draft.fullTank}
        onChange={form.set('fullTank')}
      />
      <SwitchRow
        label="Missed previous"
        hint="The fill-up before was not logged"
        value={draft.missedPrevious}
        onChange={form.set('missedPrevious')}
      />
      <DateField
        label="Date"
        mode="datetime"
        value={draft.date ?? opened.date}
        {...form.field('date')}
        onChange={form.set('date')}
      />
      <NoteInput {...form.text('note')} />
    </EntryPage>
  );
}
