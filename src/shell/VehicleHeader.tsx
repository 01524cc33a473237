import { memo, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Header } from '@/components/Header';
import { useNavigate } from '@/components/useNavigate';
import { figureText } from '@/domain/display/display';
import type { VehicleLog } from '@/domain/garage/garage';
import { currentOdometer } from '@/domain/distance/odometer';
import { useAppSelector } from '@/store/hooks';
import { selectDisplay } from '@/store/selectors';

export const VehicleHeader = memo(function VehicleHeader({
  log,
  wide,
}: {
  log: VehicleLog;
  wide: boolean;
}): ReactElement {
  const navigate = useNavigate();
  const display = useAppSelector(selectDisplay);
  const km = currentOdometer(log);
  const { plate, saleDate } = log.vehicle;
  const details = [km > 0 && figureText(display.distance(km)), plate, saleDate && 'Sold'];
  return (
    <Header
      wide={wide}
      title={log.vehicle.name}
      subtitle={details.filter(Boolean).join(' · ') || undefined}
    >
      <Button
        label="Garage"
        icon="garage"
        iconOnly
        kind="plain"
        onPress={() => navigate.open('Garage')}
      />
      <Button
        label="Settings"
        icon="settings"
        iconOnly
        kind="plain"
        onPress={() => navigate.open('Settings')}
      />
    </Header>
  );
});
