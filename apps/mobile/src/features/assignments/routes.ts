export type AssignmentRoutes = {
  Assignments: undefined;
};
