import {formatPhone} from '@domain/input/phone';
import {TIMES} from '@domain/limits';
import {nextSlot} from '@domain/orders/scheduling';
import {useUser} from '@/entities/account/model/account';
import {
  useCourierDraft,
  type CourierDraft,
} from '@/entities/order/model/drafts';
import {useRecentRecipients, type Recipient} from './recentRecipients';
import {startField, type MomentField} from './startField';
import {useBookingForm, type BookingForm} from './useBookingForm';

export interface CourierForm extends BookingForm<CourierDraft> {
  /** Null for a pick-up now. */
  start: MomentField | null;
  setScheduled: (scheduled: boolean) => void;
  recentRecipients: Recipient[];
  chooseRecipient: (phone: string) => void;
}

export function useCourierForm(): CourierForm {
  const form = useBookingForm({
    useDraft: useCourierDraft,
    defaults: {deliveryPref: useUser()?.deliveryPref},
    choiceOf: ({size}) => size,
  });
  const recentRecipients = useRecentRecipients(
    ({recipients}) => recipients,
  ).map(({name, phone}) => ({name, phone: formatPhone(phone)}));

  return {
    ...form,
    recentRecipients,
    start: form.values.scheduledAt === null ? null : startField(form),
    setScheduled(scheduled) {
      // The very next slot could lapse before the rest of the form is filled in.
      const slot =
        form.values.scheduledAt ?? nextSlot('courier', form.now + TIMES.slot);
      form.change({scheduledAt: scheduled ? slot : null});
    },
    chooseRecipient(phone) {
      form.change({
        recipient: recentRecipients.find(known => known.phone === phone),
      });
    },
  };
}
