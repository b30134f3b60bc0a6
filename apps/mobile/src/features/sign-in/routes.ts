export type SignInRoutes = {
  Welcome: undefined;
  SignInEmail: { email: string } | undefined;
  SignInCode: { email: string };
};
