import type {ReactNode} from 'react';
import {ChoiceChips} from '@/shared/ui/ChoiceChips';
import {FormField} from '@/shared/ui/FormField';
import {Section} from '@/shared/ui/Section';
import type {CourierForm} from '../model/useCourierForm';

export function RecipientFields({
  values,
  control,
  recentRecipients,
  chooseRecipient,
}: CourierForm): ReactNode {
  return (
    <Section title="Who receives it">
      {recentRecipients.length > 0 && (
        <ChoiceChips
          scroll
          hideLabel
          label="Recent recipients"
          options={recentRecipients.map(({name, phone}) => ({
            value: phone,
            label: `${name} · ${phone.slice(-4)}`,
            icon: 'history',
          }))}
          value={values.recipient.phone}
          onChange={chooseRecipient}
        />
      )}
      <FormField
        control={control}
        name="recipient.name"
        label="Recipient’s name"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <FormField
        control={control}
        name="recipient.phone"
        label="Recipient’s mobile number"
        inputMode="tel"
        autoComplete="off"
      />
    </Section>
  );
}
