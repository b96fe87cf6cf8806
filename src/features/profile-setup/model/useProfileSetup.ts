import type {Role} from '@domain/accounts/user';
import {profileForm} from '@domain/contract/forms';
import {earningRoleAmong} from '@/entities/account/model/account';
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
      firstOnboarding.setState({kind: earningRoleAmong(profile.roles)});
      return call('setUpProfile', profile);
    },
  });
