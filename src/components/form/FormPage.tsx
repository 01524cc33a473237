import type { ReactElement } from 'react';

import { space, themedStyles } from '@/styles';

import { ActionBar } from '../ActionBar';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { ScrollPage } from '../ScrollPage';
import { Page, type SheetProps } from '../sheets/Page';
import { useAsk } from '../sheets/useAsk';
import type { Form } from './useForm';

interface Props<Draft> extends Omit<SheetProps, 'title'> {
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
  onClose,
  children,
}: Props<Draft>): ReactElement {
  const styles = useStyles();
  const ask = useAsk();
  const { task } = form;

  async function leave(): Promise<void> {
    if (task.busy) return;
    const discard =
      !form.changed ||
      (await ask({
        title: 'Discard your changes?',
        message: 'What you typed has not been saved.',
        answers: [{ label: 'Discard', value: true, kind: 'danger' }],
        cancel: 'Keep editing',
      }));
    if (discard) onClose();
  }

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
    )
      await run();
  }

  return (
    <Page title={`${deletion ? 'Edit' : 'New'} ${noun}`} subtitle={subtitle} onClose={leave}>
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
