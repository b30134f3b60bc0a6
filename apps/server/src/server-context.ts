import type { Clock } from '@all-one/domain/dates';
import type { Database } from './database/tables';
import type { Mailer } from './mail/mailer';

export interface ServerContext {
  database: Database;
  mailer: Mailer;
  clock: Clock;
  authSecret: string;
}
