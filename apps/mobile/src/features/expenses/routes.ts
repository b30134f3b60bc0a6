export type ExpenseRoutes = {
  Expenses: undefined;
  AddExpense: undefined;
};
