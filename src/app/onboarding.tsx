export { OnboardingScreen as default } from '@/onboarding/components/OnboardingScreen';
