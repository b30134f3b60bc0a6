import { addDays, toInstant } from '@all-one/domain/dates';
import { Platform } from 'react-native';
import {
  aggregateGroupByPeriod,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  requestPermission,
  SdkAvailabilityStatus,
  type Permission,
} from 'react-native-health-connect';
import type { HealthConnect, HealthConnectAccess } from '../services/health-connect';

const READ_STEPS: Permission = { accessType: 'read', recordType: 'Steps' };

function toAccess(
  grantedPermissions: readonly { accessType: string; recordType: string }[],
): HealthConnectAccess {
  const isGranted = grantedPermissions.some(
    ({ accessType, recordType }) =>
      accessType === READ_STEPS.accessType && recordType === READ_STEPS.recordType,
  );
  return isGranted ? 'granted' : 'denied';
}

async function getAccess(): Promise<HealthConnectAccess> {
  const status = await getSdkStatus();
  if (status === SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED)
    return 'update_required';
  if (status !== SdkAvailabilityStatus.SDK_AVAILABLE) return 'unavailable';
  await initialize();
  return toAccess(await getGrantedPermissions());
}

const healthConnect: HealthConnect = {
  getAccess,
  async requestAccess() {
    const access = await getAccess();
    return access === 'denied' ? toAccess(await requestPermission([READ_STEPS])) : access;
  },
  // A sum of raw records would count a walk twice when a phone and a watch both recorded it.
  async readStepCounts({ startDate, endDate }) {
    const buckets = await aggregateGroupByPeriod({
      recordType: 'Steps',
      timeRangeFilter: {
        operator: 'between',
        startTime: toInstant(startDate, '00:00').toISOString(),
        endTime: toInstant(addDays(endDate, 1), '00:00').toISOString(),
      },
      timeRangeSlicer: { period: 'DAYS', length: 1 },
    });
    // A bucket's startTime is a local time without an offset.
    return buckets.map(({ startTime, result }) => ({
      date: startTime.slice(0, 10),
      stepCount: result.COUNT_TOTAL,
    }));
  },
};

/** Null on iOS, where every call of the library throws. */
export function createHealthConnect(): HealthConnect | null {
  return Platform.OS === 'android' ? healthConnect : null;
}
