export const attendanceScreens = null;
export const AttendanceTile = (): null => null;
