// Keep this in step with the database schema and with each request to an outside service.
export const PRIVACY_POLICY = {
  title: 'Privacy Policy',
  revisionDate: '2027-01-09',
  summary:
    'Your journal is yours. There are no adverts and no tracking, and we never sell your data.',
  sections: [
    {
      icon: 'person-outline',
      title: 'Your account',
      paragraphs: [
        'We keep your name, your e-mail address and an account identifier. With Apple sign-in we also keep Apple’s identifier for you, and a token to unlink it when you leave. Your address is used only for signing in, and passes through our e-mail provider.',
        'Each phone gets a random identifier, and sends its time zone with your changes so that they sync to the right day. We keep your time zone with your account.',
      ],
    },
    {
      icon: 'lock-closed-outline',
      title: 'What only you see',
      paragraphs: [
        'Your habits, intentions, reflections, journal, identity work, deep work and Partner Map are kept on your phone and on our server, so they follow you to a new phone.',
        'Neither members nor staff can open them in Daystone. They are encrypted on the way to our server, but not end to end.',
      ],
    },
    {
      icon: 'people-outline',
      title: 'What members see',
      paragraphs: [
        'Members see your name, level and chapter number, your posts, photos and comments, and the meet-ups you’re going to. They see your XP on the leaderboards unless you hide yourself there.',
        'We also keep your likes, Pockets, blocks and reports. Location and camera details are removed from photos.',
      ],
    },
    {
      icon: 'location-outline',
      title: 'Location',
      paragraphs: [
        'Your home area is optional, and is rounded to about a kilometre. If you allow location, your rounded position is used to list nearby Pockets and meet-ups. It is stored only if you make it your home area, and is never shown to members.',
        'Town search happens on your phone, with place names from GeoNames (geonames.org, CC BY 4.0).',
      ],
    },
    {
      icon: 'sparkles-outline',
      title: 'Future Self',
      paragraphs: [
        'Nothing is sent until you agree. Each message then goes to our AI provider with your recent conversation, identity work, habits and streaks, chapter intention and last ten journal entries. Your name and e-mail address aren’t attached. Its web searches reach outside search engines.',
        'We keep the conversation until you clear it. Staff can read a reply only if you report it, and aren’t shown who you are.',
      ],
    },
    {
      icon: 'card-outline',
      title: 'Purchases',
      paragraphs: [
        'Apple or Google takes the payment, so we never see your card. We give the store your account identifier, and keep the subscription’s reference, status and end date.',
      ],
    },
    {
      icon: 'phone-portrait-outline',
      title: 'Your phone and our logs',
      paragraphs: [
        'Drafts, the journal reminder and the app lock stay on your phone. We never receive your fingerprint, face or passcode.',
        'Your IP address is used briefly to limit abuse. Daystone’s logs hold none of your writing, addresses or locations. Library covers and links load from other websites, which see your IP address.',
      ],
    },
    {
      icon: 'download-outline',
      title: 'Your choices',
      paragraphs: [
        'We keep your data for as long as you keep your account. From Profile you can correct your details, export everything or delete the account.',
        'Deleting removes your records and photos at once. Your posts and comments stay without your name, unless you choose to delete them too. Sign out on your other phones first to clear their copies.',
        'If you’re unhappy with how we handle your data, tell us. You can also complain to your data protection authority.',
      ],
    },
  ],
};
