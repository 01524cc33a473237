import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { Footnote } from '@/components/Footnote';
import { ValueRow } from '@/components/ValueRow';
import { type Display, figureText } from '@/domain/display/display';
import { wordsFor } from '@/domain/display/fuelWords';
import { FUEL_TYPE_LABELS } from '@/domain/display/labels';
import { totalConsumption } from '@/domain/fuel/consumption';
import { economyOf, spansOfFuel } from '@/domain/fuel/economy';
import type { VehicleLog } from '@/domain/garage/garage';
import { measureOf } from '@/domain/records/units';

/** Draws nothing unless the vehicle has a second fuel and has bought some. */
export function SecondFuelCard({
  log,
  display,
}: {
  log: VehicleLog;
  display: Display;
}): ReactElement | null {
  const fuel = log.vehicle.secondFuelType;
  const fillUps = fuel ? log.fillUps.filter(({ record }) => record.fuelType === fuel) : [];
  if (!fuel || fillUps.length === 0) return null;

  const name = FUEL_TYPE_LABELS[fuel];
  const volume = fillUps.reduce((sum, entry) => sum + (entry.volume ?? 0), 0);
  const { total, footnote } = display.spending(fillUps);
  const consumption = totalConsumption(spansOfFuel(economyOf(log).secondSpans, fuel));
  return (
    <Card title={`Second fuel: ${name}`}>
      <ValueRow
        label="Bought"
        value={figureText(display.volume(volume, measureOf(fuel)))}
        testID="second-fuel-volume"
      />
      <ValueRow label="Cost" value={total} testID="second-fuel-cost" />
      <ValueRow
        label="Economy"
        value={figureText(consumption && display.economy(consumption))}
        testID="second-fuel-economy"
      />
      <Footnote>{footnote}</Footnote>
      <Footnote>
        {!consumption &&
          `Economy needs two ${wordsFor(fuel).full}s, and the distance on ${name} between them`}
      </Footnote>
    </Card>
  );
}
