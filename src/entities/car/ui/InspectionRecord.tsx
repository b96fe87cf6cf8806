import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {Rental, Stage} from '@domain/rentals/rental';
import {formatMoment} from '@domain/time';
import {StoredPhoto} from '@/entities/photo/ui/StoredPhoto';
import {serverNow} from '@/shared/clock/serverClock';
import {Card} from '@/shared/ui/Card';
import {FactRow} from '@/shared/ui/FactRow';
import {Text} from '@/shared/ui/Text';
import {formatFuel, formatKm, STAGE_NAMES} from '../model/words';

interface Props {
  rental: Rental;
  stage: Stage;
}

/** What the owner recorded at that stage. Nothing until they have. */
export function InspectionRecord({rental, stage}: Props): ReactNode {
  const {handover, handback, startedAt, endedAt} = rental;
  const [record, at] =
    stage === 'handover' ? [handover, startedAt] : [handback, endedAt];
  if (!handover || !record || !at) {
    return null;
  }
  const name = STAGE_NAMES[stage];
  return (
    <Card role="group" aria-label={`${name} record`} className="gap-2">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="strong">At the {name.toLowerCase()}</Text>
        <Text variant="caption">{formatMoment(at, serverNow())}</Text>
      </View>
      <FactRow label="Odometer" value={formatKm(record.odometerKm)} />
      {stage === 'return' && (
        <FactRow
          label="Driven"
          value={formatKm(record.odometerKm - handover.odometerKm)}
        />
      )}
      <FactRow label="Fuel or charge" value={formatFuel(record.fuelPercent)} />
      <View className="flex-row flex-wrap gap-2 pt-1">
        {record.photoKeys.map((key, index) => (
          <StoredPhoto
            key={key}
            photoKey={key}
            label={`${name} photo ${index + 1}`}
            className="aspect-[4/3] w-[31%]"
          />
        ))}
      </View>
    </Card>
  );
}
