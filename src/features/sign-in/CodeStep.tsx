import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { TextField } from '@/components/fields/TextField';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useTask } from '@/components/useTask';
import { CODE_DIGITS, CODE_MINUTES, type Setup } from '@/domain/sync/protocol';
import { codeOf } from '@/services/account/api';
import { layout } from '@/styles';
import { messageOf } from '@/utils/errors';

export interface SentCode {
  email: string;
  to: Setup['codesGoTo'];
}

interface Props {
  sent: SentCode;
  onCode: (code: string) => Promise<void>;
  onResend: () => Promise<void>;
  onBack: () => void;
}

/** One input and not six cells, so that pasting and the phone's autofill work. */
export function CodeStep({ sent, onCode, onResend, onBack }: Props): ReactElement {
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const [resent, setResent] = useState(false);
  const task = useTask();

  function submit(): void {
    const code = typed.replace(/\D/g, '');
    if (code.length !== CODE_DIGITS)
      return setError(`Enter the ${CODE_DIGITS} digits of the code.`);
    void task.run('Not signed in.', () =>
      onCode(code).catch((failure: unknown) => {
        if (codeOf(failure) !== 'wrongCode' && codeOf(failure) !== 'expiredCode') throw failure;
        setError(messageOf(failure));
      }),
    );
  }

  function edit(text: string): void {
    setTyped(text);
    setError(undefined);
  }

  async function resend(): Promise<void> {
    await onResend();
    edit('');
    setResent(true);
  }

  const what = resent ? 'A new code' : 'A code';
  return (
    <>
      <Text aria-live="polite">
        {sent.to === 'email'
          ? `${what} is on its way to ${sent.email}. It lasts ${CODE_MINUTES} minutes.`
          : `${what} for ${sent.email} is in the server’s terminal, as this server sends no mail.`}
      </Text>
      <TextField
        label="Code"
        holds="code"
        numeric
        autoFocus
        value={typed}
        error={error}
        onChangeText={edit}
        onSubmitEditing={submit}
      />
      <Notice message={task.failure} />
      <Button label="Sign in" disabled={task.busy} onPress={submit} />
      <View style={layout.spread}>
        <Button label="Change email" kind="plain" onPress={onBack} />
        <Button
          label="Send again"
          kind="plain"
          onPress={() => task.run('No code was sent.', resend)}
        />
      </View>
    </>
  );
}
