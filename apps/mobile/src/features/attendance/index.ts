export { STATUS_LABELS as MARK_STATUS_LABELS } from './attendance-text';
export { AttendanceTile } from './attendance-tile';
export { attendanceScreens } from './screens';
export { useAttendanceRecords } from './use-attendance-records';
export { useMarkActions } from './use-mark-actions';
