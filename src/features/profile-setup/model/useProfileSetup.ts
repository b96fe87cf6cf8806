import type {Role} from '@domain/accounts/user';
import {profileForm} from '@domain/contract/forms';
import {PROVIDER_KINDS} from '@domain/providers/provider';
import {useSchemaForm, type SchemaForm} from '@/shared/actions/useSchemaForm';
import {call} from '@/shared/firebase/call';
import {firstOnboarding} from './useFirstOnboarding';

interface Values {
  name: string;
  roles: Role[];
}

const BLANK: Values = {name: '', roles: ['customer']};

export const useProfileSetup = (): SchemaForm<Values> =>
  useSchemaForm({
    schema: profileForm,
    defaultValues: BLANK,
    onSubmit(profile) {
      firstOnboarding.setState({
        kind: PROVIDER_KINDS.find(kind => profile.roles.includes(kind)) ?? null,
      });
      return call('setUpProfile', profile);
    },
  });
