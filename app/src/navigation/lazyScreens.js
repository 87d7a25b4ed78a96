import { lazy } from "react";
import AfterFirstFrame from "../components/ui/AfterFirstFrame";

// The browser downloads these after the first price is on screen. Forms bring zod with them.

/** Deferred, because React holds a Suspense fallback for 300 ms, even if the code is at hand. */
const onDemand = (load) => {
  const Screen = lazy(load);
  const OnDemand = (props) => (
    <AfterFirstFrame>
      <Screen {...props} />
    </AfterFirstFrame>
  );
  return OnDemand;
};

export const AccountScreen = onDemand(() => import("../screens/account/AccountScreen"));
export const ForgotPasswordScreen = onDemand(
  () => import("../screens/account/ForgotPasswordScreen"),
);
export const PrivacyScreen = onDemand(() => import("../screens/account/PrivacyScreen"));
export const RegisterScreen = onDemand(() => import("../screens/account/RegisterScreen"));
export const SignInScreen = onDemand(() => import("../screens/account/SignInScreen"));
export const UpdatesScreen = onDemand(() => import("../screens/UpdatesScreen"));
export const ContactTab = onDemand(() => import("../components/contact/ContactTab"));
export const EditorNavigator = onDemand(() => import("./EditorNavigator"));
