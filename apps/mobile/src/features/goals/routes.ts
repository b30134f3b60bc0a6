export type GoalRoutes = {
  Goals: undefined;
};
