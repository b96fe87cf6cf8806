import {union} from 'es-toolkit';
import {command} from '../core/atomically';
import {member} from './member';

export const setUpProfile = command<'setUpProfile'>(
  async (work, uid, {name, roles}) => {
    const user = await member(work, uid);
    work.change('users', user, {name, roles: union(user.roles, roles)});
  },
);
