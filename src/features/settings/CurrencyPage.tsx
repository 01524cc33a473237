import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { OptionList } from '@/components/fields/OptionList';
import { TextField } from '@/components/fields/TextField';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/sheets/Page';
import { useAsk } from '@/components/sheets/useAsk';
import { Text } from '@/components/Text';
import { useNavigate } from '@/components/useNavigate';
import { useTask } from '@/components/useTask';
import { changeCurrency, entriesInCurrentCurrency } from '@/domain/garage/changes';
import type { Garage } from '@/domain/garage/garage';
import { commitConfirmed } from '@/store/confirmed';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { commit } from '@/store/persistence';
import { selectDisplay } from '@/store/selectors';
import { layout, space, themedStyles } from '@/styles';

import { searchCurrencies } from './currencies';

export function CurrencyPage(): ReactElement {
  const navigate = useNavigate();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const display = useAppSelector(selectDisplay);
  const ask = useAsk();
  const task = useTask();
  const [query, setQuery] = useState('');
  const current = display.settings.currency;

  /** Undefined if the driver cancels. */
  async function askToRelabel(stored: Garage, code: string): Promise<boolean | undefined> {
    const count = entriesInCurrentCurrency(stored).length;
    const old = stored.settings.currency;
    if (count === 0) return false;
    return ask({
      title: 'Relabel existing entries?',
      message: `You have ${display.count(count, 'entry', 'entries')} in ${old}. Relabelling changes the currency to ${code} and converts nothing. Entries kept in ${old} are left out of ${code} totals.`,
      answers: [
        { label: `Keep in ${old}`, value: false, kind: 'secondary' },
        { label: `Relabel as ${code}`, value: true, kind: 'secondary' },
      ],
    });
  }

  async function choose(code: string): Promise<void> {
    if (code === current) return navigate.close();
    let relabel: boolean | undefined;
    // Relabelling is asked about again if the entries change meanwhile. Keeping them touches none.
    await dispatch(
      commitConfirmed(changeCurrency(code, true), async (stored) => {
        relabel = await askToRelabel(stored, code);
        return relabel === true;
      }),
    );
    if (relabel === false) await dispatch(commit(changeCurrency(code, false)));
    if (relabel !== undefined) navigate.close();
  }

  return (
    <Page title="Currency">
      <View style={[layout.content, layout.stack, styles.search]}>
        <TextField
          label="Search"
          placeholder="Currency, code or country"
          autoCorrect={false}
          value={query}
          onChangeText={setQuery}
        />
        <Notice message={task.failure} />
      </View>
      <OptionList
        label="Currencies"
        options={searchCurrencies(query, current)}
        value={current}
        onChange={(code) => task.run('The currency was not changed.', () => choose(code))}
        empty={<Text color="muted">No currency matches. Try its three-letter code.</Text>}
      />
    </Page>
  );
}

const useStyles = themedStyles(() => ({
  search: { paddingBottom: space.md },
}));
