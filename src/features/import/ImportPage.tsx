import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ScrollPage } from '@/components/ScrollPage';
import { Page } from '@/components/sheets/Page';
import { useImport } from '@/components/useImport';
import { lastPickedFile, pickFile } from '@/services/files';

import { FilePage } from './FilePage';

export function ImportPage(): ReactElement {
  const [{ picked, turn }, setFile] = useState({ picked: lastPickedFile(), turn: 0 });
  const pick = useImport(async () => {
    const next = await pickFile();
    if (next) setFile({ picked: next, turn: turn + 1 });
    return next;
  });

  if (picked) return <FilePage key={turn} picked={picked} onPickAnother={pick} />;
  // Reached by a link, or reloaded.
  return (
    <Page title="Import">
      <ScrollPage>
        <EmptyState
          icon="import"
          title="No file is chosen"
          message="You will see what a file holds before anything is imported."
        >
          <Button label="Choose a file" onPress={pick} />
        </EmptyState>
      </ScrollPage>
    </Page>
  );
}
