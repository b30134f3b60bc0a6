export { AttendanceTile } from './attendance-tile';
export { attendanceScreens } from './screens';
export { useAttendanceRecords } from './use-attendance-records';
export { useMarkActions } from './use-mark-actions';
