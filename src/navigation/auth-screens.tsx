import { ProfileSetupScreen } from '@/screens/auth/profile-setup-screen';
import { SignInScreen } from '@/screens/auth/sign-in-screen';
import { VerifyCodeScreen } from '@/screens/auth/verify-code-screen';
import { WelcomeScreen } from '@/screens/auth/welcome-screen';

import { RootStack } from './navigators';

export type AuthParamList = {
  Welcome: undefined;
  SignIn: undefined;
  VerifyCode: { phone: string; resendDelaySeconds?: number };
  ProfileSetup: undefined;
};

export const authScreens = (
  <>
    <RootStack.Screen name="Welcome" component={WelcomeScreen} />
    <RootStack.Screen name="SignIn" component={SignInScreen} />
    <RootStack.Screen name="VerifyCode" component={VerifyCodeScreen} />
    <RootStack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
  </>
);
