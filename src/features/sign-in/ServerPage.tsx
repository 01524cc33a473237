import { type ReactElement, useState } from 'react';

import { ActionBar } from '@/components/ActionBar';
import { Button } from '@/components/Button';
import { TextField } from '@/components/fields/TextField';
import { Notice } from '@/components/Notice';
import { ScrollPage } from '@/components/ScrollPage';
import { Page } from '@/components/sheets/Page';
import { Text } from '@/components/Text';
import { useNavigate } from '@/components/useNavigate';
import { useTask } from '@/components/useTask';
import { isSignedIn } from '@/domain/sync/account';
import { readServerAddress, serverName } from '@/domain/sync/serverAddress';
import { defaultServer } from '@/services/account/defaultServer';
import { selectAccount, selectServer } from '@/store/account/selectors';
import { chooseServer } from '@/store/account/signIn';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

export function ServerPage(): ReactElement {
  const dispatch = useAppDispatch();
  const navigate = useNavigate();
  const account = useAppSelector(selectAccount);
  const [typed, setTyped] = useState(useAppSelector(selectServer) ?? '');
  const [error, setError] = useState<string>();
  const task = useTask();
  const standard = defaultServer();

  function save(): void {
    const result = typed === standard ? { address: standard } : readServerAddress(typed);
    if ('error' in result) return setError(result.error);
    void task.run('Not saved.', async () => {
      await dispatch(chooseServer(result.address));
      navigate.close();
      if (isSignedIn(account) && account.server !== result.address) navigate.open('SignIn');
    });
  }

  function edit(text: string): void {
    setTyped(text);
    setError(undefined);
  }

  return (
    <Page title="Server">
      <ScrollPage>
        <Text color="muted">
          {isSignedIn(account)
            ? `This device syncs with ${serverName(account.server)} until you sign in at the new address.`
            : 'If you run your own Fuel Ledger server, enter its address. Nothing goes there until you sign in.'}
        </Text>
        <TextField
          label="Server address"
          holds="url"
          placeholder="https://fuel.example.com"
          value={typed}
          error={error}
          onChangeText={edit}
          onSubmitEditing={save}
        />
        {standard && typed !== standard ? (
          <Button
            label={`Use ${serverName(standard)}`}
            kind="plain"
            onPress={() => edit(standard)}
          />
        ) : null}
      </ScrollPage>
      <ActionBar>
        <Notice message={task.failure} />
        <Button label="Save" onPress={save} />
      </ActionBar>
    </Page>
  );
}
