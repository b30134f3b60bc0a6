import type { SignInRoutes } from '../apps/mobile/src/features/sign-in/routes';
import type { Routes } from '../apps/mobile/src/navigation/routes';

export interface CatalogEntry {
  /** The labels of the controls that lead from Home to the screen, in an account with sample data. */
  labels: RegExp[];
  /** Text that appears with the screen's first records. A screen that reads no history has none. */
  content?: RegExp;
}

const WATER = /^Water:/;
const MOOD = /^Mood:/;
const GOALS = /^Goals:/;
const HABITS = /^Habits:/;
const EXPENSES = /^Expenses:/;
const ATTENDANCE = /^Attendance:/;
const ASSIGNMENTS = /^Assignments:/;
const WORKOUTS = /^Workouts:/;
const SUBJECT = [ATTENDANCE, /attended · \d+% required$/];
const WORKOUT = [WORKOUTS, /^Previous week$/, /^(Push|Pull|Legs), .* sets$/];

type ScreenName = Exclude<keyof Routes, keyof SignInRoutes> | 'ExpenseBudget' | 'ExpenseReports';

/** Every signed-in screen, for the benchmarks and the accessibility test. Its type requires an entry per route. */
export const SCREEN_CATALOG: Record<ScreenName, CatalogEntry> = {
  Home: { labels: [] },
  Insights: { labels: [/^Insights$/], content: /Steps a day/ },
  Settings: { labels: [/^Settings$/], content: /Last sync/ },
  Reminders: { labels: [/^Settings$/, /^Reminders/], content: /Morning stretch/ },
  Import: { labels: [/^Settings$/, /^Import,/] },
  Steps: { labels: [/^Steps:/], content: /History/ },
  Water: { labels: [WATER], content: /Through the day|No water logged/ },
  WaterEntryForm: { labels: [WATER, /^Previous day$/, /^Edit .* ml at/] },
  Mood: { labels: [MOOD], content: /Last 30 entries/ },
  MoodEntryForm: { labels: [MOOD, /^(Okay|Good|Great), .*\d:\d\d/] },
  MoodSearch: { labels: [MOOD, /^Search notes$/], content: /\d:\d\d/ },
  MoodYear: { labels: [MOOD, /^Year in moods$/], content: /By weekday/ },
  Goals: { labels: [GOALS], content: /days left/ },
  GoalDetail: { labels: [GOALS, /^Finish SQL course, .* left$/], content: /History/ },
  GoalForm: { labels: [GOALS, /^New goal$/] },
  GoalHistory: { labels: [GOALS, /^Goal history$/], content: /worked on|No progress/ },
  Habits: { labels: [HABITS], content: /of \d+ done.*Morning stretch/s },
  HabitDetail: { labels: [HABITS, /^Morning stretch, streak/], content: /Mon\sTue/ },
  HabitForm: { labels: [HABITS, /^New habit$/] },
  OrganizeHabits: { labels: [HABITS, /^Reorder or restore/], content: /Morning stretch/ },
  Expenses: { labels: [EXPENSES], content: /Spent today\s\$/ },
  ExpenseBudget: { labels: [EXPENSES, /^Budget$/], content: /of \$.* budget/ },
  ExpenseReports: { labels: [EXPENSES, /^Reports$/], content: /Total spent\s\$/ },
  AddExpense: { labels: [/^Add expense$/], content: /Category/ },
  EditExpense: { labels: [EXPENSES, /^Edit .*\$/] },
  CategoryExpenses: {
    labels: [EXPENSES, /^Reports$/, /^Previous month$/, /^Food/],
    content: /\$\d/,
  },
  SearchExpenses: { labels: [EXPENSES, /^Search expenses$/] },
  RecurringExpenses: { labels: [EXPENSES, /^Recurring expenses$/], content: /Next:/ },
  EditRecurringExpense: { labels: [EXPENSES, /^Recurring expenses$/, /Next:/] },
  Attendance: { labels: [ATTENDANCE], content: /required/ },
  AttendanceHistory: {
    labels: [ATTENDANCE, /^Stats and history$/],
    content: /attended|No classes/,
  },
  AttendanceMarkForm: { labels: [...SUBJECT, /^Log a class$/] },
  ArchivedSubjects: { labels: [ATTENDANCE, /^Archived subjects/], content: /20\d\d/ },
  Holidays: { labels: [ATTENDANCE, /^Holidays/], content: /\d –/ },
  HolidayForm: { labels: [ATTENDANCE, /^Holidays/, /^New holiday$/] },
  SkipForecast: { labels: [ATTENDANCE, /^Can I skip tomorrow/], content: /%|No classes/ },
  Subject: { labels: SUBJECT, content: /required/ },
  SubjectForm: { labels: [ATTENDANCE, /^New subject$/] },
  Timetable: { labels: [ATTENDANCE, /^Timetable$/], content: /\d:\d\d|No classes/ },
  TimetableSlotForm: { labels: [...SUBJECT, /^Add a weekly class$/] },
  UnmarkedClasses: { labels: [ATTENDANCE, /past class(es)? to mark$/], content: /Present/ },
  Assignments: { labels: [ASSIGNMENTS], content: /Pending \d/ },
  AssignmentForm: { labels: [ASSIGNMENTS, /^New assignment$/] },
  AssignmentHistory: { labels: [ASSIGNMENTS, /^Stats and history$/], content: /done|Nothing/ },
  Workouts: { labels: [WORKOUTS], content: /Routines/ },
  WorkoutSession: { labels: WORKOUT, content: /Add set/ },
  WorkoutDetailsForm: { labels: [...WORKOUT, /^Workout options$/, /^Edit name/] },
  AddExercise: { labels: [...WORKOUT, /^Add exercise$/], content: /Bench press/ },
  ExerciseList: { labels: [WORKOUTS, /^Exercises and records$/], content: /Bench press/ },
  ExerciseDetail: {
    labels: [WORKOUTS, /^Exercises and records$/, /^Bench press/],
    content: /kg\s×/,
  },
};
