export const TERMS = {
  title: 'Terms',
  revisionDate: '2027-01-09',
  summary: 'Treat other members with respect. What you write stays yours. Leave whenever you like.',
  sections: [
    {
      icon: 'person-outline',
      title: 'Your account',
      paragraphs: [
        'By using Daystone you agree to these terms. You must be 18 or over, and your account is for you alone.',
        'Anyone who can read your e-mail can sign in as you, so keep it secure.',
      ],
    },
    {
      icon: 'create-outline',
      title: 'What you write',
      paragraphs: [
        'Your writing and photos belong to you. You allow us to store them, and to show other members what you post, only so that Daystone can work. Post only what you have the right to share.',
      ],
    },
    {
      icon: 'people-outline',
      title: 'The community',
      paragraphs: [
        'There is no tolerance for abusive members or objectionable content. Don’t harass, threaten or impersonate anyone. Don’t post hate, sexual content, spam, other people’s private details or anything illegal.',
        'Content that exploits or endangers children is forbidden. We remove it and report it to the authorities.',
        'You can report a post or comment, and block any member. Staff review reports, remove what breaks these terms and may suspend its author from the community.',
      ],
    },
    {
      icon: 'calendar-outline',
      title: 'Meet-ups and links',
      paragraphs: [
        'We don’t check members’ backgrounds. Use your judgement when you meet in person, and take part only in what you’re fit for.',
        'The Library links to websites that we don’t run.',
      ],
    },
    {
      icon: 'card-outline',
      title: 'Premium',
      paragraphs: [
        'Joining is free. Premium is a subscription billed by the App Store or Google Play, at the price shown before you buy. It renews until you cancel it in the store, at least 24 hours before the period ends. The store handles refunds.',
        'Closing four chapters of 90 days or more earns one year of Premium, once. It has no cash value and doesn’t pause a paid subscription.',
      ],
    },
    {
      icon: 'medkit-outline',
      title: 'Not professional advice',
      paragraphs: [
        'Daystone doesn’t give medical, psychological, legal or financial advice. Future Self is an AI and can be wrong. If you or someone else is in danger, call your local emergency number.',
      ],
    },
    {
      icon: 'exit-outline',
      title: 'Leaving and changes',
      paragraphs: [
        'You can export your data or delete your account from Profile at any time. Deleting your account doesn’t cancel a store subscription.',
        'We work to keep Daystone running, but can’t promise it will never be interrupted. When these terms change, so does the date above. Nothing here limits your rights as a consumer.',
      ],
    },
  ],
};
