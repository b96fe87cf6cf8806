import {useState} from 'react';
import type {Balance, Payout, PayoutStatus} from '@domain/ledger/ledger';
import {useUid} from '@/entities/account/model/account';
import {latestPayouts} from '@/entities/provider/api/queries';
import {useLiveDoc} from '@/shared/firebase/useLive';
import {usePages, type Pages} from '@/shared/firebase/usePages';

interface Payouts {
  /** A sum that is missing is nothing. Undefined until it is known. */
  balance: Partial<Balance> | undefined;
  pages: Pages<Payout>;
  filter: PayoutStatus | null;
  setFilter: (status: PayoutStatus | null) => void;
}

export function usePayouts(): Payouts {
  const uid = useUid();
  const [filter, setFilter] = useState<PayoutStatus | null>(null);
  const balance = useLiveDoc('balances', uid);
  const pages = usePages(uid ? latestPayouts(uid, filter) : null);

  function retry(): void {
    balance.retry();
    pages.retry();
  }

  return {
    balance: balance.data === null ? {} : balance.data,
    pages: {
      ...pages,
      retry,
      status: balance.status === 'failed' ? 'failed' : pages.status,
    },
    filter,
    setFilter,
  };
}
