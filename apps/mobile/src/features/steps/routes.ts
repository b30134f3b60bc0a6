export type StepRoutes = {
  Steps: undefined;
};
