import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {Report} from '@domain/orders/report';
import {StoredPhoto} from '@/entities/photo/ui/StoredPhoto';
import {Badge} from '@/shared/ui/Badge';
import {Card} from '@/shared/ui/Card';
import {Notice} from '@/shared/ui/Notice';
import {Text} from '@/shared/ui/Text';
import {formatStamp} from '../model/facts';

export function ReportCard({report}: {report: Report}): ReactNode {
  const {text, photoKey, createdAt, reply} = report;
  return (
    <Card>
      <View className="flex-row flex-wrap items-start justify-between gap-2">
        <View>
          <Text variant="strong">Your report</Text>
          <Text variant="caption">{formatStamp(createdAt)}</Text>
        </View>
        {reply ? (
          <Badge tone="success" label="Answered" />
        ) : (
          <Badge tone="warning" label="Awaiting reply" />
        )}
      </View>
      <View className="flex-row gap-3">
        <Text className="flex-1">{text}</Text>
        {!!photoKey && <StoredPhoto photoKey={photoKey} label="Your photo" />}
      </View>
      {!!reply && (
        <Notice icon="face-agent" title="Chowk support" message={reply} />
      )}
    </Card>
  );
}
