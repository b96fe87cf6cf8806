import {useState} from 'react';
import {Refusal} from '@domain/contract/refusal';
import {CODE_DIGITS, parseCode} from '@domain/input/code';
import {tidyFigures} from '@domain/input/text';
import {SECOND} from '@domain/time';
import {signIn} from '@/entities/account/api/auth';
import {isRefusal} from '@/shared/actions/failure';
import {useAction} from '@/shared/actions/useAction';
import {useNow} from '@/shared/clock/useNow';
import {toast} from '@/shared/ui/toast';
import type {SentCode} from './useSignIn';

interface CodeEntry {
  code: string;
  /** The last digit sends the code by itself. */
  type: (text: string) => void;
  submit: () => Promise<unknown>;
  resend: () => Promise<unknown>;
  secondsToResend: number;
  busy: boolean;
  error: string | null;
  unreachable: boolean;
}

export function useCodeEntry(sent: SentCode): CodeEntry {
  const [code, setCode] = useState('');
  const now = useNow(SECOND);

  const verifying = useAction(async (text: string) => {
    const parsed = parseCode(text);
    if (!parsed.ok) throw new Refusal('invalid', parsed.reason);
    await signIn(sent.phone, parsed.value).catch(error => {
      if (isRefusal(error)) setCode('');
      throw error;
    });
  });
  const resending = useAction(async () => {
    verifying.reset();
    await sent.resend();
    setCode('');
    toast('We sent a new code.');
  });

  function type(text: string): void {
    const parsed = parseCode(text);
    const digits = parsed.ok
      ? parsed.value
      : tidyFigures(text).replace(/\D/g, '');
    if (verifying.busy || digits === code || digits.length > CODE_DIGITS)
      return;
    setCode(digits);
    verifying.reset();
    resending.reset();
    if (parsed.ok) verifying.run(digits);
  }

  return {
    code,
    type,
    submit: () => verifying.run(code),
    resend: resending.run,
    secondsToResend: Math.max(0, Math.ceil((sent.resendAt - now) / SECOND)),
    busy: verifying.busy,
    error: verifying.error ?? resending.error,
    unreachable: !!verifying.failure && !isRefusal(verifying.failure),
  };
}
