import { isDateInRange, type DateRange, type LocalDate } from '@all-one/domain/dates';
import type { DailyStepCount } from '@all-one/domain/steps';
import type {
  HealthConnect,
  HealthConnectAccess,
} from '../../apps/mobile/src/services/health-connect';

export class FakeHealthConnect implements HealthConnect {
  access: HealthConnectAccess = 'granted';
  readonly stepCountsByDate = new Map<LocalDate, number>();

  getAccess(): Promise<HealthConnectAccess> {
    return Promise.resolve(this.access);
  }

  requestAccess(): Promise<HealthConnectAccess> {
    return this.getAccess();
  }

  readStepCounts(range: DateRange): Promise<DailyStepCount[]> {
    const counts = Array.from(this.stepCountsByDate, ([date, stepCount]) => ({ date, stepCount }));
    return Promise.resolve(counts.filter(({ date }) => isDateInRange(date, range)));
  }
}
