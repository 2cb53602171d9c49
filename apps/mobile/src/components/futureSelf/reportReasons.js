export const REPORT_REASON_DETAILS = {
  harmful: { title: 'Harmful or unsafe', icon: 'warning-outline' },
  offensive: { title: 'Offensive', icon: 'hand-left-outline' },
  untrue: { title: 'Untrue or made up', icon: 'help-circle-outline' },
  other: { title: 'Something else', icon: 'flag-outline' },
};
