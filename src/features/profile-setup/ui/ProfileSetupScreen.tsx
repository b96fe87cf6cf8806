import {xor} from 'es-toolkit';
import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {View} from 'react-native';
import {ROLE_NAMES, ROLES} from '@domain/accounts/user';
import {signOut} from '@/entities/account/model/signOut';
import {ROLE_LOOKS} from '@/entities/account/ui/roleLooks';
import {useOnline} from '@/shared/connectivity/connectivity';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {Checkbox} from '@/shared/ui/Checkbox';
import {Field} from '@/shared/ui/Field';
import {FormField} from '@/shared/ui/FormField';
import {Notice} from '@/shared/ui/Notice';
import {Screen} from '@/shared/ui/Screen';
import {Text} from '@/shared/ui/Text';
import {useProfileSetup} from '../model/useProfileSetup';

export function ProfileSetupScreen(): ReactNode {
  const {form, submit, busy, error} = useProfileSetup();
  const {field, fieldState} = useController({
    control: form.control,
    name: 'roles',
  });
  const online = useOnline();
  return (
    <Screen
      footer={
        <>
          {!!error && <Notice tone="danger" message={error} />}
          <Button
            label="Continue"
            busy={busy}
            disabled={!online}
            onPress={submit}
          />
        </>
      }>
      <View className="gap-1 pt-2">
        <Text role="heading" variant="figure">
          Welcome to Chowk
        </Text>
        <Text tone="muted">Two questions, and you’re in.</Text>
      </View>
      <FormField
        control={form.control}
        name="name"
        label="Your name"
        hint="Shown to the people on your orders."
        autoComplete="name"
        autoCapitalize="words"
      />
      <Field
        label="How will you use Chowk?"
        hint="You can add a role later, in Profile."
        error={fieldState.error?.message}>
        <Card variant="rows">
          {ROLES.map(role => (
            <Checkbox
              key={role}
              label={ROLE_NAMES[role]}
              hint={ROLE_LOOKS[role].pitch}
              icon={ROLE_LOOKS[role].icon}
              value={field.value.includes(role)}
              onChange={() => field.onChange(xor(field.value, [role]))}
            />
          ))}
        </Card>
      </Field>
      <Button
        variant="link"
        label="Use another number"
        className="self-center"
        onPress={signOut}
      />
    </Screen>
  );
}
