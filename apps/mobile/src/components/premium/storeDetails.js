export const STORE_DETAILS = {
  appStore: { name: 'the App Store', manageUrl: 'https://apps.apple.com/account/subscriptions' },
  googlePlay: {
    name: 'Google Play',
    manageUrl: 'https://play.google.com/store/account/subscriptions',
  },
};

export const PERIOD_NAMES = { year: 'Yearly', month: 'Monthly' };
