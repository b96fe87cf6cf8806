import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {View} from 'react-native';
import type {Order} from '@domain/orders/order';
import {callForHelp} from '@/shared/actions/callForHelp';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {IconButton} from '@/shared/ui/IconButton';
import {Notice} from '@/shared/ui/Notice';
import {Row} from '@/shared/ui/Row';
import {Sheet} from '@/shared/ui/Sheet';
import {useWaysOut} from '../model/useWaysOut';

interface Props {
  job: Order;
  returning: boolean;
  setReturning: (returning: boolean) => void;
}

const MENU = 'Help with this job';

export function JobHelp({job, returning, setReturning}: Props): ReactNode {
  const navigation = useNavigation();
  const ways = useWaysOut(job, returning, setReturning);
  const [shown, show] = useState<string | null>(null);
  const close = (): void => show(null);

  function report(): void {
    close();
    navigation.navigate('Report', {orderId: job.id});
  }

  return (
    <>
      <IconButton
        variant="floating"
        icon="help"
        label={MENU}
        onPress={() => show(MENU)}
      />
      <Sheet title={MENU} open={shown === MENU} onClose={close}>
        <View>
          {ways.map(({icon, title, when}) => (
            <Row
              key={title}
              icon={icon}
              title={title}
              subtitle={when}
              onPress={() => show(title)}
            />
          ))}
          <Row
            icon="flag-outline"
            title="Report a problem"
            subtitle="A breakdown, or anything else"
            onPress={report}
          />
          <Row
            icon="phone-alert"
            tone="danger"
            title={callForHelp.label}
            subtitle="Police, ambulance or fire"
            onPress={callForHelp.onPress}
          />
        </View>
      </Sheet>
      {ways.map(({icon, title, outcome, obstacle, take}) => (
        <ConfirmSheet
          key={title}
          open={shown === title}
          onClose={close}
          icon={icon}
          title={`${title}?`}
          message={outcome}
          confirmLabel={title}
          disabled={obstacle !== null}
          onConfirm={take}>
          {!!obstacle && <Notice tone="warning" message={obstacle} />}
        </ConfirmSheet>
      ))}
    </>
  );
}
