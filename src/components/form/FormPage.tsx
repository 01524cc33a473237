import type { ReactElement } from 'react';

import { space, themedStyles } from '@/styles';
import { capitalised } from '@/utils/text';

import { ActionBar } from '../ActionBar';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { ScrollPage } from '../ScrollPage';
import { Page, type PageProps } from '../sheets/Page';
import { useAsk } from '../sheets/useAsk';
import { type Toast, useToast } from '../toast/useToast';
import type { Form } from './useForm';

/** Deletes once `confirm`, given what will go, agrees. Resolves with how to undo that, or else null. */
export type Deletion = (
  confirm: (warning: string) => Promise<boolean>,
) => Promise<Toast['undo'] | null>;

interface Props<Draft> extends Omit<PageProps, 'title'> {
  /** What the form holds, such as `fill-up`. */
  noun: string;
  form: Form<Draft>;
  /** Present when a saved record is being edited. */
  deletion?: Deletion;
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

  async function confirmAndDelete(remove: Deletion): Promise<void> {
    const answers = [{ label: `Delete ${noun}`, value: true, kind: 'danger' as const }];
    const undo = await remove(
      async (message) => (await ask({ title: `Delete this ${noun}?`, message, answers })) ?? false,
    );
    if (!undo) return;
    form.finish();
    toast({ message: `${capitalised(noun)} deleted`, undo });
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
