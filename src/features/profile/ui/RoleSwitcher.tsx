import {useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {ROLE_NAMES, type User} from '@domain/accounts/user';
import {ROLE_LOOKS} from '@/entities/account/ui/roleLooks';
import {Card} from '@/shared/ui/Card';
import {ChoiceCards} from '@/shared/ui/ChoiceCards';
import {Row} from '@/shared/ui/Row';
import {Section} from '@/shared/ui/Section';
import {Sheet} from '@/shared/ui/Sheet';
import {useRoles} from '../model/useRoles';

export function RoleSwitcher({user}: {user: User}): ReactNode {
  const {current, held, open, switchTo, openDetails} = useRoles(user);
  const [adding, setAdding] = useState(false);
  const add = {label: 'Add a role', onPress: () => setAdding(true)};

  return (
    <Section title="Use Chowk as" action={open.length > 0 ? add : undefined}>
      <ChoiceCards
        hideLabel
        label="Role"
        value={current}
        onChange={switchTo}
        options={held.map(({role, standing, news}) => ({
          value: role,
          title: ROLE_NAMES[role],
          subtitle: news?.text ?? standing ?? ROLE_LOOKS[role].pitch,
          icon: ROLE_LOOKS[role].icon,
        }))}
      />
      {current !== 'customer' && (
        <Card variant="rows">
          <Row
            icon="card-account-details-outline"
            title={`${ROLE_NAMES[current]} details`}
            subtitle="Your papers and their approval"
            onPress={() => openDetails(current)}
          />
        </Card>
      )}
      <Sheet
        title="Earn with Chowk"
        open={adding}
        onClose={() => setAdding(false)}>
        <View>
          {open.map(kind => (
            <Row
              key={kind}
              icon={ROLE_LOOKS[kind].icon}
              title={ROLE_NAMES[kind]}
              subtitle={ROLE_LOOKS[kind].pitch}
              onPress={() => {
                setAdding(false);
                openDetails(kind);
              }}
            />
          ))}
        </View>
      </Sheet>
    </Section>
  );
}
