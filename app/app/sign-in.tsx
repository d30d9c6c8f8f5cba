export { SignInScreen as default } from '@/components/onboarding/SignInScreen';
