export type AuthParamList = {
  Welcome: undefined;
  SignIn: undefined;
  VerifyCode: { phone: string };
  ProfileSetup: undefined;
};

export const authScreens = <></>;
