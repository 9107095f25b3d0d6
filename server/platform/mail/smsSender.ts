interface TextMessage {
  /** An E.164 number, such as +15125550100. */
  to: string;
  text: string;
}

/** The interface that an SMS provider implements. Every current flow sends by `Mailer`. */
export interface SmsSender {
  /** Resolves once the provider has accepted `message`. */
  sendTextMessage(message: TextMessage): Promise<void>;
}
