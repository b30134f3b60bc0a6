import type { Mailer } from '../../apps/server/src/mail/mailer';

export class FakeMailer implements Mailer {
  isAvailable = true;
  private readonly lastCodeByEmail = new Map<string, string>();

  sendSignInCode(email: string, code: string): Promise<void> {
    if (!this.isAvailable) return Promise.reject(new Error(`550 recipient ${email} rejected`));
    this.lastCodeByEmail.set(email, code);
    return Promise.resolve();
  }

  getLastCode(email: string): string {
    const code = this.lastCodeByEmail.get(email);
    if (!code) throw new Error(`no code was sent to ${email}`);
    return code;
  }
}
