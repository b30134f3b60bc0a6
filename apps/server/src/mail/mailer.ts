export interface Mailer {
  /** Rejects when the message was not accepted for delivery. */
  sendSignInCode(email: string, code: string): Promise<void>;
}
