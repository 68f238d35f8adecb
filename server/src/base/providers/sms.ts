import type { Logger } from 'pino';

export interface Sms {
  /** The same each time that one message is tried again. */
  id?: string;
  phone: string;
  text: string;
  /** The one-time code in `text`, if it carries one. */
  code?: string;
}

export interface SmsSender {
  /** Rejects if the message was not taken. */
  send(sms: Sms): Promise<void>;
}

/** Sends nothing. Codes go to the log, which is how an operator signs in before there is a gateway. */
export function localSmsSender(log: Logger): SmsSender {
  return {
    send({ phone, code }) {
      if (code) log.warn({ phone_ending: phone.slice(-4), code }, 'SMS code, not sent: no gateway is set');
      return Promise.resolve();
    },
  };
}
