export type AttendanceRoutes = {
  Attendance: undefined;
};
