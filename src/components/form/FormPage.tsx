import type { ReactElement } from 'react';

import { space, themedStyles } from '@/styles';

import { ActionBar } from '../ActionBar';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { ScrollPage } from '../ScrollPage';
import { Page, type PageProps } from '../sheets/Page';
import { useAsk } from '../sheets/useAsk';
import { useToast } from '../toast/useToast';
import type { Form } from './useForm';

interface Props<Draft> extends Omit<PageProps, 'title'> {
  /** What the form holds, such as `fill-up`. */
  noun: string;
  form: Form<Draft>;
  /** Present when a saved record is being edited. */
  deletion?: { warning: string; run: () => Promise<void> };
}

export function FormPage<Draft>({
  noun,
  subtitle,
  form,
  deletion,
  children,
}: Props<Draft>): ReactElement {
  const styles = useStyles();
  const ask = useAsk();
  const toast = useToast();
  const { task } = form;

  async function confirmAndDelete({
    warning,
    run,
  }: NonNullable<Props<Draft>['deletion']>): Promise<void> {
    const answers = [{ label: `Delete ${noun}`, value: true, kind: 'danger' as const }];
    if (
      await ask({
        title: `Delete this ${noun}?`,
        message: `${warning} This cannot be undone.`,
        answers,
      })
    ) {
      await run();
      form.finish();
      toast({ message: `${noun[0]!.toUpperCase()}${noun.slice(1)} deleted` });
    }
  }

  return (
    <Page title={`${deletion ? 'Edit' : 'New'} ${noun}`} subtitle={subtitle}>
      <ScrollPage>
        {children}
        {deletion && (
          <Button
            label="Delete"
            kind="plainDanger"
            style={styles.delete}
            onPress={() => task.run('Not deleted.', () => confirmAndDelete(deletion))}
          />
        )}
      </ScrollPage>
      <ActionBar>
        <Notice message={task.failure} />
        <Button label="Save" onPress={form.submit} />
      </ActionBar>
    </Page>
  );
}

const useStyles = themedStyles(() => ({
  delete: { alignSelf: 'center', marginTop: space.sm },
}));
