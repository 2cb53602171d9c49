export const SIGNED_OUT_SCREENS = [];

export const ONBOARDING_SCREENS = [];
