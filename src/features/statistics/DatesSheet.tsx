import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { DateField } from '@/components/fields/DateField';
import { ScrollPage } from '@/components/ScrollPage';
import { BottomSheet } from '@/components/sheets/BottomSheet';
import { rangeErrors } from '@/domain/statistics/period';
import type { Day } from '@/utils/calendar';
import type { DayRange } from '@/utils/dayRange';

interface Props {
  initial: DayRange;
  today: Day;
  onChoose: (range: DayRange) => void;
  onClose: () => void;
}

export function DatesSheet({ initial, today, onChoose, onClose }: Props): ReactElement {
  const [range, setRange] = useState({ ...initial, to: initial.to < today ? initial.to : today });
  const [tried, setTried] = useState(false);
  const errors = rangeErrors(range, today);

  function show(): void {
    if (errors.from || errors.to) return setTried(true);
    onClose();
    onChoose(range);
  }

  return (
    <BottomSheet title="Choose dates" onClose={onClose}>
      <ScrollPage>
        {(['from', 'to'] as const).map((end) => (
          <DateField
            key={end}
            label={end === 'from' ? 'From' : 'To'}
            mode="date"
            value={range[end]}
            error={tried ? errors[end] : undefined}
            onChange={(day) => setRange((old) => ({ ...old, [end]: day }))}
          />
        ))}
        <Button label="Show" onPress={show} />
      </ScrollPage>
    </BottomSheet>
  );
}
