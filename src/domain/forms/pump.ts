import type { Display } from '../display/display';
import { MONEY, PRICE, VOLUME } from '../records/quantities';
import type { Measure } from '../records/units';
import { NumberField } from './numberField';

/** The three numbers on a pump, any two of which give the third. */
export type PumpName = 'volume' | 'price' | 'total';
export type PumpFields = Record<PumpName, NumberField>;

export interface PumpDraft extends Record<PumpName, string> {
  /** Least recently edited first. */
  edited: readonly [PumpName, PumpName, PumpName];
  computed: PumpName | null;
}

export function pumpFields(display: Display, measure: Measure): PumpFields {
  const unit = display.fuelUnit(measure);
  return {
    volume: new NumberField('volume', VOLUME, display, unit),
    price: new NumberField('price', PRICE, display, unit),
    total: new NumberField('total', MONEY, display),
  };
}

/** Empty until the other two are valid. */
function compute(name: PumpName, draft: PumpDraft, fields: PumpFields): string {
  const [volume, price, total] = (['volume', 'price', 'total'] as const).map((each) => {
    const { value } = fields[each].typed(draft[each]);
    return value?.isZero() ? undefined : value;
  });
  const result = {
    volume: price && total?.div(price),
    price: volume && total?.div(volume),
    total: price && volume?.times(price),
  }[name];
  return result ? fields[name].spell(result) : '';
}

/**
 * For a saved fill-up. One bought by amount keeps its total when it is corrected; any other keeps
 * its volume, and so its economy.
 */
export function likelyEditOrder(draft: PumpDraft, fields: PumpFields): PumpDraft['edited'] {
  const boughtByAmount =
    compute('total', draft, fields) !== draft.total &&
    compute('volume', draft, fields) === draft.volume;
  return boughtByAmount ? ['volume', 'price', 'total'] : ['total', 'price', 'volume'];
}

/** Types into one of the three. The two edited last compute the third. */
export function editPump<Draft extends PumpDraft>(
  draft: Draft,
  name: PumpName,
  text: string,
  fields: PumpFields,
): Draft {
  const [target, other] = draft.edited.filter((each) => each !== name) as [PumpName, PumpName];
  const next = { ...draft, [name]: text, edited: [target, other, name], computed: null } as Draft;
  // A number computed from the old text goes with it. A typed one stays until it can be replaced.
  if (draft.computed && draft.computed !== name) next[draft.computed] = '';

  const wanted = next[other] === '' && next[target] !== '' ? other : target;
  const result = compute(wanted, next, fields);
  return result ? { ...next, [wanted]: result, computed: wanted } : next;
}

/** Fills in the one that was left empty, if the other two give it. */
export function completePump<Draft extends PumpDraft>(draft: Draft, fields: PumpFields): Draft {
  const empty = draft.edited.find((name) => draft[name].trim() === '');
  return empty ? { ...draft, [empty]: compute(empty, draft, fields) } : draft;
}
