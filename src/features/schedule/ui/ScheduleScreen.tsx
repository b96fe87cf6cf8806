import {Fragment, type ReactNode} from 'react';
import {WEEKDAYS} from '@domain/providers/schedule';
import {formatMinutes} from '@domain/time';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {Divider} from '@/shared/ui/Divider';
import {Notice} from '@/shared/ui/Notice';
import {Screen} from '@/shared/ui/Screen';
import {Text} from '@/shared/ui/Text';
import {useSchedule} from '../model/useSchedule';
import {DayRow} from './DayRow';
import {EditSheet} from './EditSheet';

export function ScheduleScreen(): ReactNode {
  const schedule = useSchedule();
  const {weeklyMinutes, editable, status, retry, begin} = schedule;
  const anyTime = weeklyMinutes === 0;
  return (
    <Screen
      footer={
        <Button
          icon="plus"
          label="Add hours"
          busy={status === 'loading'}
          disabled={!editable}
          onPress={() => begin({kind: 'add', weekdays: []})}
        />
      }>
      {status === 'offline' && (
        <Notice message="You can change your hours when the network is back." />
      )}
      {status === 'failed' && (
        <Notice
          tone="danger"
          message="Your latest hours didn’t load."
          action={{label: 'Retry', onPress: retry}}
        />
      )}
      <Card variant="summary" className="gap-1">
        <Text variant="section">Your working week</Text>
        <Text variant="figure">
          {anyTime ? 'No hours set' : `${formatMinutes(weeklyMinutes)} a week`}
        </Text>
        <Text variant="caption">
          {anyTime
            ? 'You get offers whenever you are online. Add hours to get them only then.'
            : 'You get offers only in these hours, India time. A job under way is never cut short.'}
        </Text>
      </Card>
      <Card variant="rows">
        {WEEKDAYS.map((weekday, index) => (
          <Fragment key={weekday}>
            {index > 0 && <Divider />}
            <DayRow weekday={weekday} schedule={schedule} />
          </Fragment>
        ))}
      </Card>
      <EditSheet schedule={schedule} />
    </Screen>
  );
}
