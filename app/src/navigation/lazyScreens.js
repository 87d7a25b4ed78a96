import onDemand from "../components/page/onDemand";

// The browser downloads these after the first price is on screen. Forms bring zod with them.

export const AccountScreen = onDemand(() => import("../screens/account/AccountScreen"));
export const AlertSettingsScreen = onDemand(() => import("../screens/account/AlertSettingsScreen"));
export const ForgotPasswordScreen = onDemand(
  () => import("../screens/account/ForgotPasswordScreen"),
);
export const PrivacyScreen = onDemand(() => import("../screens/account/PrivacyScreen"));
export const RegisterScreen = onDemand(() => import("../screens/account/RegisterScreen"));
export const SignInScreen = onDemand(() => import("../screens/account/SignInScreen"));
export const UpdatesScreen = onDemand(() => import("../screens/UpdatesScreen"));
export const EditorNavigator = onDemand(() => import("./EditorNavigator"));
