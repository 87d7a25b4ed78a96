import { lazy } from "react";

// The browser downloads these after the first price is on screen. Forms bring zod with them.

export const AccountScreen = lazy(() => import("../screens/account/AccountScreen"));
export const ForgotPasswordScreen = lazy(() => import("../screens/account/ForgotPasswordScreen"));
export const PrivacyScreen = lazy(() => import("../screens/account/PrivacyScreen"));
export const RegisterScreen = lazy(() => import("../screens/account/RegisterScreen"));
export const SignInScreen = lazy(() => import("../screens/account/SignInScreen"));
export const ContactTab = lazy(() => import("../components/contact/ContactTab"));
export const EditorNavigator = lazy(() => import("./EditorNavigator"));
