export interface SmsSender {
  /** `phone` is in E.164. Rejects if the message was not accepted for delivery. */
  send(phone: string, text: string): Promise<void>;
}
