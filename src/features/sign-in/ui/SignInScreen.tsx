import type {ReactNode} from 'react';
import {useSignIn} from '../model/useSignIn';
import {CodeStep} from './CodeStep';
import {PhoneStep} from './PhoneStep';

export function SignInScreen(): ReactNode {
  const {phoneForm, sent} = useSignIn();
  return sent ? <CodeStep {...sent} /> : <PhoneStep {...phoneForm} />;
}
