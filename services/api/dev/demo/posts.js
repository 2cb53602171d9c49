/** Oldest first. `author` is a display name; each of `reportReasons` is one member's report. */
export const DEMO_POSTS = [
  {
    author: 'Ewan Y.',
    ageHours: 70,
    body: 'Day 1. One habit: train. I’ve started a dozen times with ten at once, so I’m trying the opposite.',
    likeCount: 17,
    comments: [{ author: 'Kofi J.', body: 'One is plenty. Welcome in.' }],
  },
  {
    author: 'Ibrahim T.',
    ageHours: 52,
    body: 'Read back over my first chapter’s journal last night. I don’t recognise half of what I was worried about.\n\nIf you skip the writing because nothing happened that day, write that. It adds up.',
    likeCount: 19,
  },
  {
    author: 'Rick Z.',
    ageHours: 31,
    body: 'I doubled my savings in nine days. Message me to join my private trading group, first week free.',
    reportReasons: [
      'Spam or selling',
      'Spam or selling',
      'He sent me the same pitch at a meet-up.',
    ],
  },
  {
    author: 'Seán D.',
    ageHours: 27,
    body: 'Rang my dad for the eighth Sunday running. First time he’s been the one to keep the call going.',
    likeCount: 21,
    comments: [
      { author: 'Wei L.', body: 'Adding this one to my list.' },
      { author: 'Rick Z.', body: 'Nobody cares, mate.', reportReasons: ['Harassment or bullying'] },
    ],
  },
  {
    author: 'Dan W.',
    ageHours: 9,
    isInPocket: true,
    body: 'Running the canal from Granary Wharf at 06:30 tomorrow. Easy pace, about 5 km. Anyone in?',
    likeCount: 6,
    comments: [{ author: 'Omar H.', body: 'In. I’ll bring the coffee.' }],
  },
  {
    author: 'Jon K.',
    ageHours: 5,
    body: 'Broke a 19-day streak last night. Back at it this morning. Who else is starting again?',
    likeCount: 11,
    comments: [
      { author: 'Piotr N.', body: 'Day 2 here. The 19 still happened.' },
      { author: 'Harry Q.', body: 'Never miss twice. That’s my only rule.' },
      { author: 'Jon K.', body: 'Needed that. Thanks, both.' },
    ],
  },
  {
    author: 'Tunde O.',
    ageHours: 2,
    isInPocket: true,
    hasImage: true,
    body: 'Sunrise from the top of the hill I couldn’t walk up in my first chapter.',
    likeCount: 24,
    comments: [
      { author: 'Arun S.', body: 'That’s what a year of small days looks like.' },
      { author: 'Luis B.', body: 'Is that the Chevin? What time did you set off?' },
      { author: 'Tunde O.', body: 'It is. Quarter to six, with a head torch and a flask.' },
      { author: 'Ken M.', body: 'Count me in for the next one.' },
    ],
  },
];
