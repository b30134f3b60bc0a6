export type InsightRoutes = {
  Insights: undefined;
};
