import { SignInScreen } from './SignInScreen';

export const authRoutes = {
  SignIn: SignInScreen,
};
