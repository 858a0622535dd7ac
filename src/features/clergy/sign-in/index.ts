export { SignOutButton } from './components/SignOutButton';
export { PasswordResetScreen } from './screens/PasswordResetScreen';
export { SignInScreen } from './screens/SignInScreen';
