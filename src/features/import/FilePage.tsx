import { type ReactElement, useEffect, useState } from 'react';

import { ActionBar } from '@/components/ActionBar';
import { Button } from '@/components/Button';
import { useLeaving } from '@/components/form/useLeaving';
import { Notice } from '@/components/Notice';
import { ProgressBar } from '@/components/ProgressBar';
import { ScrollPage } from '@/components/ScrollPage';
import { Page } from '@/components/sheets/Page';
import { useToast } from '@/components/toast/useToast';
import { useNavigate } from '@/components/useNavigate';
import { useTask } from '@/components/useTask';
import { BadFile, refusal } from '@/domain/files/problems';
import type { PickedFile } from '@/services/files';
import { paced } from '@/services/pacing';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectDisplay } from '@/store/selectors';
import { applyImport, type ImportPreview, previewImport } from '@/store/transfer';
import { messageOf } from '@/utils/errors';
import type { DateOrder } from '@/utils/readDate';

import { Preview } from './Preview';
import { Refusal } from './Refusal';

interface Props {
  picked: PickedFile;
  onPickAnother: () => void;
}

/** Checks a file, shows what it would change, and imports it. */
export function FilePage({ picked, onPickAnother }: Props): ReactElement {
  const navigate = useNavigate();
  const toast = useToast();
  const dispatch = useAppDispatch();
  const display = useAppSelector(selectDisplay);
  const task = useTask();
  const release = useLeaving(false, task.busy);
  const [dateOrder, setDateOrder] = useState<DateOrder>();
  const [outcome, setOutcome] = useState<ImportPreview | BadFile | null>(null);
  const [replaceNewer, setReplaceNewer] = useState(false);
  const [done, setDone] = useState(0);

  useEffect(() => {
    let closed = false;
    const progress = paced((share) => {
      if (closed) throw new Error('Closed');
      setDone(share);
    });
    dispatch(previewImport(picked, dateOrder, progress))
      .catch((error: unknown) =>
        error instanceof BadFile
          ? error
          : refusal(`The file could not be read. ${messageOf(error)}`),
      )
      .then((result) => closed || setOutcome(result));
    return () => {
      closed = true;
    };
  }, [dispatch, picked, dateOrder]);

  function readAs(order: DateOrder): void {
    setOutcome(null);
    setDateOrder(order);
  }

  function apply({ file }: ImportPreview): void {
    setDone(0);
    void task.run('Nothing was imported.', async () => {
      await dispatch(applyImport(file, replaceNewer, paced(setDone)));
      release();
      navigate.open('Home');
      toast({ message: 'Import finished' });
    });
  }

  function actions(): ReactElement {
    if (!outcome || task.busy)
      return <ProgressBar label={outcome ? 'Importing' : 'Checking the file'} done={done} />;
    if (!(outcome instanceof BadFile))
      return <Button label="Import records" onPress={() => apply(outcome)} />;
    if (!outcome.needsDateOrder)
      return <Button label="Choose another file" onPress={onPickAnother} />;
    return (
      <>
        <Button label="Day first" kind="secondary" onPress={() => readAs('dayFirst')} />
        <Button label="Month first" kind="secondary" onPress={() => readAs('monthFirst')} />
      </>
    );
  }

  return (
    <Page title="Import" subtitle={picked.name}>
      <ScrollPage>
        {outcome instanceof BadFile ? (
          <Refusal refusal={outcome} display={display} />
        ) : (
          outcome && (
            <Preview
              preview={outcome}
              display={display}
              replaceNewer={replaceNewer}
              onReplaceNewer={setReplaceNewer}
            />
          )
        )}
      </ScrollPage>
      <ActionBar>
        <Notice message={task.failure} />
        {actions()}
      </ActionBar>
    </Page>
  );
}
