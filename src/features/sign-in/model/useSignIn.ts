import {useState} from 'react';
import {CALLABLES} from '@domain/contract/callables';
import type {Instant} from '@domain/time';
import {useSchemaForm, type SchemaForm} from '@/shared/actions/useSchemaForm';
import {serverNow} from '@/shared/clock/serverClock';
import {call} from '@/shared/firebase/call';

export interface SentCode {
  phone: string;
  resendAt: Instant;
  resend: () => Promise<void>;
  changeNumber: () => void;
}

interface SignIn {
  phoneForm: SchemaForm<{phone: string}>;
  /** Null while the number is being typed. */
  sent: SentCode | null;
}

export function useSignIn(): SignIn {
  const [last, setLast] = useState({phone: '', resendAt: 0});
  const [awaitingCode, setAwaitingCode] = useState(false);

  async function send(phone: string): Promise<void> {
    const {resendAt} = await call('requestCode', {phone});
    setLast({phone, resendAt});
  }

  const phoneForm = useSchemaForm({
    schema: CALLABLES.requestCode,
    defaultValues: {phone: ''},
    async onSubmit({phone}) {
      // Someone who only went back to check their number still has its code coming.
      if (phone !== last.phone || serverNow() >= last.resendAt)
        await send(phone);
      setAwaitingCode(true);
    },
  });

  return {
    phoneForm,
    sent: awaitingCode
      ? {
          ...last,
          resend: () => send(last.phone),
          changeNumber: () => setAwaitingCode(false),
        }
      : null,
  };
}
