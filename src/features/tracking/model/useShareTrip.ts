import {compact} from 'es-toolkit';
import {formatPlate} from '@domain/input/plate';
import type {Order} from '@domain/orders/order';
import type {LocationPing} from '@domain/orders/ping';
import {formatMoment} from '@domain/time';
import {useLatestPing} from '@/entities/order/model/latestPing';
import {partyName, sideName} from '@/entities/order/model/partyWords';
import {serverNow} from '@/shared/clock/serverClock';
import {ports} from '@/shared/ports/ports';

const positionLine = ({lat, lng, at}: LocationPing): string =>
  `Position (${formatMoment(at, serverNow())}): https://maps.google.com/?q=${lat.toFixed(5)},${lng.toFixed(5)}`;

function shareTrip(order: Order, ping: LocationPing | null): Promise<void> {
  const {service, vehicle, pickup, dropoff} = order;
  const title = `My Chowk ${service === 'courier' ? 'delivery' : 'trip'}`;
  const lines = compact([
    title,
    `${sideName(order, 'provider')}: ${partyName(order, 'provider')}`,
    vehicle && `Vehicle: ${formatPlate(vehicle.plate)}, ${vehicle.model}`,
    `From: ${pickup.label}`,
    dropoff && `To: ${dropoff.label}`,
    ping && positionLine(ping),
  ]);
  return ports().handset.shareText(title, lines.join('\n'));
}

export function useShareTrip(order: Order): () => Promise<void> {
  const ping = useLatestPing(order);
  return () => shareTrip(order, ping);
}
