import {noop} from 'es-toolkit';
import {useEffect, useState} from 'react';
import type {Offer} from '@domain/orders/offer';
import {useOffer} from '@/entities/provider/model/offer';
import {serverNow} from '@/shared/clock/serverClock';
import {call} from '@/shared/firebase/call';
import {stopAll} from '@/shared/firebase/listen';
import {ports} from '@/shared/ports/ports';

interface IncomingOffer {
  /** The latest offer. It stays once it is over, for the sheet to slide away with. */
  offer: Offer | null;
  open: boolean;
  accept: () => Promise<void>;
  decline: () => void;
}

export function useIncomingOffer(): IncomingOffer {
  const live = useOffer();
  const [offer, setOffer] = useState(live);
  const [overId, setOverId] = useState<string | null>(null);
  if (live && live !== offer) {
    setOffer(live);
  }
  const {orderId = '', expiresAt = 0} = offer ?? {};
  const open = live !== null && overId !== orderId && expiresAt > serverNow();

  useEffect(() => {
    if (open) {
      const expiry = setTimeout(
        () => setOverId(orderId),
        expiresAt - serverNow(),
      );
      return stopAll(ports().handset.buzz(), () => clearTimeout(expiry));
    }
  }, [open, orderId, expiresAt]);

  return {
    offer,
    open,
    async accept() {
      await call('acceptOffer', {orderId});
      setOverId(orderId);
    },
    decline() {
      setOverId(orderId);
      // If this is lost, the offer runs out by itself.
      call('declineOffer', {orderId}).catch(noop);
    },
  };
}
