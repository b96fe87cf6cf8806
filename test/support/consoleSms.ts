import type {SmsSender} from '../../functions/src/vendors/smsSender';

/** Prints each message, and hands it to an inbox from which a person or a test reads it. */
export const consoleSms = (inbox: SmsSender['send']): SmsSender => ({
  async send(phone, text) {
    console.log(`SMS to ${phone}: ${text}`);
    await inbox(phone, text);
  },
});
