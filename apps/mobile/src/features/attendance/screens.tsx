import type { ReactNode } from 'react';
import { Stack } from '../../navigation/stack';
import { ArchivedSubjectsScreen } from './archived-subjects-screen';
import { AttendanceHistoryScreen } from './attendance-history-screen';
import { AttendanceScreen } from './attendance-screen';
import { HolidayFormScreen } from './holiday-form-screen';
import { HolidaysScreen } from './holidays-screen';
import { MarkFormScreen } from './mark-form-screen';
import { SkipForecastScreen } from './skip-forecast-screen';
import { SlotFormScreen } from './slot-form-screen';
import { SubjectFormScreen } from './subject-form-screen';
import { SubjectScreen } from './subject-screen';
import { TimetableScreen } from './timetable-screen';
import { UnmarkedClassesScreen } from './unmarked-classes-screen';

export const attendanceScreens: ReactNode = (
  <>
    <Stack.Screen name="Attendance" component={AttendanceScreen} />
    <Stack.Screen name="AttendanceHistory" component={AttendanceHistoryScreen} />
    <Stack.Screen name="AttendanceMarkForm" component={MarkFormScreen} />
    <Stack.Screen name="ArchivedSubjects" component={ArchivedSubjectsScreen} />
    <Stack.Screen name="HolidayForm" component={HolidayFormScreen} />
    <Stack.Screen name="Holidays" component={HolidaysScreen} />
    <Stack.Screen name="SkipForecast" component={SkipForecastScreen} />
    <Stack.Screen name="Subject" component={SubjectScreen} />
    <Stack.Screen name="SubjectForm" component={SubjectFormScreen} />
    <Stack.Screen name="Timetable" component={TimetableScreen} />
    <Stack.Screen name="TimetableSlotForm" component={SlotFormScreen} />
    <Stack.Screen name="UnmarkedClasses" component={UnmarkedClassesScreen} />
  </>
);
