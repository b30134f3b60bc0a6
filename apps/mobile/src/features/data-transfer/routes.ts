export type DataTransferRoutes = {
  Import: undefined;
};
