import { Platform } from 'react-native';

const { SdkAvailabilityStatus } = jest.requireActual('react-native-health-connect');

/** Android's Health Connect, as react-native-health-connect exposes it. */
export const healthConnectApp = {
  resetState() {
    this.sdkStatus = SdkAvailabilityStatus.SDK_AVAILABLE;
    this.isInitialized = false;
    this.acceptsRequest = true;
    this.grantedPermissions = [];
    this.stepCountsByDate = {};
    this.readError = null;
    this.readCount = 0;
  },
};

function createMethod(implementation, { requiresClient = true } = {}) {
  return (...args) => {
    if (Platform.OS !== 'android') throw new Error('Platform not supported');
    if (requiresClient && !healthConnectApp.isInitialized)
      return Promise.reject(new Error('the client is not initialized'));
    return implementation(...args);
  };
}

async function initialize() {
  if (healthConnectApp.sdkStatus !== SdkAvailabilityStatus.SDK_AVAILABLE)
    throw new Error('the service is not available');
  healthConnectApp.isInitialized = true;
  return true;
}

async function requestPermission(permissions) {
  if (healthConnectApp.acceptsRequest) healthConnectApp.grantedPermissions = permissions;
  return healthConnectApp.grantedPermissions;
}

async function aggregateGroupByPeriod({ timeRangeFilter: { startTime, endTime } }) {
  healthConnectApp.readCount += 1;
  if (healthConnectApp.readError) throw healthConnectApp.readError;
  if (healthConnectApp.grantedPermissions.length === 0)
    throw new Error('READ_STEPS is not granted');
  if (!startTime.endsWith('Z') || new Date(startTime).getHours() !== 0)
    throw new Error(`startTime must be local midnight as a UTC instant, received ${startTime}`);
  return Object.entries(healthConnectApp.stepCountsByDate)
    .map(([date, stepCount]) => ({
      startTime: `${date}T00:00`,
      result: { COUNT_TOTAL: stepCount },
    }))
    .filter(
      (bucket) =>
        new Date(bucket.startTime) >= new Date(startTime) &&
        new Date(bucket.startTime) < new Date(endTime),
    );
}

export const healthConnectMock = {
  SdkAvailabilityStatus,
  getSdkStatus: createMethod(async () => healthConnectApp.sdkStatus, { requiresClient: false }),
  initialize: createMethod(initialize, { requiresClient: false }),
  getGrantedPermissions: createMethod(async () => healthConnectApp.grantedPermissions),
  requestPermission: createMethod(requestPermission),
  aggregateGroupByPeriod: createMethod(aggregateGroupByPeriod),
};
