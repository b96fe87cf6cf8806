import {useState, type ReactNode} from 'react';
import {View} from 'react-native';
import type {User} from '@domain/accounts/user';
import {formatPhone} from '@domain/input/phone';
import {useOnline} from '@/shared/connectivity/connectivity';
import {useCramped} from '@/shared/theme/appearance';
import {Avatar} from '@/shared/ui/Avatar';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {FormField} from '@/shared/ui/FormField';
import {IconButton} from '@/shared/ui/IconButton';
import {Sheet} from '@/shared/ui/Sheet';
import {Text} from '@/shared/ui/Text';
import {useRename} from '../model/useRename';

function NameForm({
  name,
  onSaved,
}: {
  name: string;
  onSaved: () => void;
}): ReactNode {
  const {form, submit, busy, error} = useRename(name, onSaved);
  const online = useOnline();
  return (
    <>
      <FormField
        control={form.control}
        name="name"
        label="Your name"
        error={error}
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={submit}
      />
      <Button label="Save" busy={busy} disabled={!online} onPress={submit} />
    </>
  );
}

export function Identity({user}: {user: User}): ReactNode {
  const [renaming, setRenaming] = useState(false);
  const cramped = useCramped();
  const close = (): void => setRenaming(false);
  return (
    <>
      <Card variant="summary" className="flex-row items-center p-4 pr-1">
        {!cramped && <Avatar name={user.name} />}
        <View className="flex-1">
          <Text variant="heading" numberOfLines={3}>
            {user.name}
          </Text>
          <Text variant="caption">{formatPhone(user.phone)}</Text>
        </View>
        <IconButton
          icon="pencil-outline"
          label="Change name"
          className="-ml-3"
          onPress={() => setRenaming(true)}
        />
      </Card>
      <Sheet
        icon="account-edit-outline"
        title="Change name"
        open={renaming}
        onClose={close}>
        <NameForm name={user.name} onSaved={close} />
      </Sheet>
    </>
  );
}
