import { SignInCodeScreen } from '../screens/auth/SignInCodeScreen';
import { SignInEmailScreen } from '../screens/auth/SignInEmailScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { PrivacyScreen } from '../screens/legal/PrivacyScreen';
import { TermsScreen } from '../screens/legal/TermsScreen';
import { OnboardingHabitsScreen } from '../screens/onboarding/OnboardingHabitsScreen';
import { OnboardingHomeAreaScreen } from '../screens/onboarding/OnboardingHomeAreaScreen';
import { OnboardingIntentionScreen } from '../screens/onboarding/OnboardingIntentionScreen';
import { OnboardingNameScreen } from '../screens/onboarding/OnboardingNameScreen';

/** Modal, so that they can also open above another modal screen. */
export const LEGAL_SCREENS = [
  { name: 'Terms', component: TermsScreen, isModal: true },
  { name: 'Privacy', component: PrivacyScreen, isModal: true },
];

export const SIGNED_OUT_SCREENS = [
  { name: 'Welcome', component: WelcomeScreen },
  { name: 'SignInEmail', component: SignInEmailScreen },
  { name: 'SignInCode', component: SignInCodeScreen },
  ...LEGAL_SCREENS,
];

/** Each step is a stack screen, so the system's back button and gesture return one step. */
export const ONBOARDING_SCREENS = [
  { name: 'OnboardingName', component: OnboardingNameScreen },
  { name: 'OnboardingHomeArea', component: OnboardingHomeAreaScreen },
  { name: 'OnboardingIntention', component: OnboardingIntentionScreen },
  { name: 'OnboardingHabits', component: OnboardingHabitsScreen },
];
