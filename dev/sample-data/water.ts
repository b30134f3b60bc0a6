import { buildSetWrite, type Write } from '@all-one/sync/store';
import { toTimestamp, type SampleContext } from './sample-context';

const DRINK_HOURS = [7, 9, 11, 13, 15, 17, 19, 21];
const VOLUMES_ML = [100, 250, 250, 250, 250, 330, 500, 500];

/** About 7 records a day. */
export function generateWaterHistory({ now, dates, random }: SampleContext): Write[] {
  return dates.flatMap((date) =>
    DRINK_HOURS.filter(() => random.nextBoolean(0.88))
      .map((hour) => toTimestamp(date, hour * 60 + random.nextInteger(0, 90)))
      .filter((loggedAt) => loggedAt <= now.toISOString())
      .map((loggedAt) =>
        buildSetWrite('waterEntries', random.nextUuid(), {
          loggedAt,
          date,
          volumeMl: random.pickItem(VOLUMES_ML),
        }),
      ),
  );
}
