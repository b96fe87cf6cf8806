import {create} from 'zustand';
import {formatRupees} from '@domain/money';
import type {Offer} from '@domain/orders/offer';
import {SERVICE_NAMES} from '@domain/orders/order';
import {notify} from '@/shared/actions/notify';
import {serverNow} from '@/shared/clock/serverClock';
import {stopAll, watchQuery, type Stop} from '@/shared/firebase/listen';
import {offersTo} from '../api/queries';

const useOffers = create<{offer: Offer | null}>(() => ({offer: null}));

export const useOffer = (): Offer | null => useOffers(({offer}) => offer);

function receive(offer: Offer | null): void {
  useOffers.setState({offer});
  if (offer && offer.expiresAt > serverNow()) {
    notify({
      id: 'offer',
      title: `New ${SERVICE_NAMES[offer.service].toLowerCase()} job`,
      body: `Earn ${formatRupees(offer.earnings)}. Pick up at ${offer.pickup.label}.`,
    });
  }
}

export const watchOffer = (uid: string): Stop =>
  stopAll(
    watchQuery(offersTo(uid), ([offer]) => receive(offer ?? null)),
    () => receive(null),
  );
