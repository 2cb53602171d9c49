/** `key` identifies an entry across releases and must never change. */
export const BOOKS = [
  {
    key: 'meditations',
    title: 'Meditations',
    authors: ['Marcus Aurelius'],
    topic: 'discipline',
    premium: false,
    description:
      'A Roman emperor’s private notes to himself, never meant for anyone else. He keeps returning to the same few things: get out of bed, do the work, be fair to difficult people. Read a page at a time, and notice that it is a journal.',
    externalUrl: 'https://www.gutenberg.org/ebooks/2680',
  },
  {
    key: 'self-reliance',
    title: 'Self-Reliance',
    authors: ['Ralph Waldo Emerson'],
    topic: 'purpose',
    premium: false,
    description:
      'A short, fierce essay on trusting your own judgement when the crowd wants agreement. It takes an evening. Read it before you write your Why, and ask which of your goals are really yours.',
    externalUrl: 'https://www.gutenberg.org/ebooks/16643',
  },
  {
    key: 'deep-work',
    title: 'Deep Work',
    authors: ['Cal Newport'],
    topic: 'focus',
    premium: true,
    description:
      'Newport argues that unbroken concentration is growing rarer just as it grows more valuable, then shows how to schedule and protect it. Pick one of his routines and try it for a chapter.',
  },
  {
    key: 'mans-search-for-meaning',
    title: 'Man’s Search for Meaning',
    authors: ['Viktor Frankl'],
    topic: 'purpose',
    premium: true,
    description:
      'A psychiatrist’s account of surviving the Nazi camps, and of what he concluded there: that meaning can be found in work, in love and in how we meet suffering. Brief, plain and hard to forget.',
  },
  {
    key: 'atomic-habits',
    title: 'Atomic Habits',
    authors: ['James Clear'],
    topic: 'discipline',
    premium: false,
    description:
      'A practical manual for making good habits easier and bad ones harder. Its best idea is that habits follow identity: decide who you are becoming, then give yourself small daily proof.',
  },
  {
    key: 'psychology-of-money',
    title: 'The Psychology of Money',
    authors: ['Morgan Housel'],
    topic: 'money',
    premium: false,
    description:
      'Short stories about why behaviour matters more than cleverness with money. There are no formulas, just a calm case for saving, patience and knowing how much is enough.',
  },
  {
    key: 'how-to-talk',
    title: 'How to Talk So Kids Will Listen & Listen So Kids Will Talk',
    authors: ['Adele Faber', 'Elaine Mazlish'],
    topic: 'family',
    premium: false,
    description:
      'Exact words for the moments when you would otherwise lecture or shout. It teaches you to name a child’s feeling before you fix anything, with cartoons and exercises you can try at teatime.',
  },
  {
    key: 'four-thousand-weeks',
    title: 'Four Thousand Weeks',
    authors: ['Oliver Burkeman'],
    topic: 'focus',
    premium: true,
    description:
      'The title is roughly how long you get. Burkeman’s point is that you will never clear the list, and that accepting it frees you to choose a few things and give them your full attention.',
  },
  {
    key: 'born-to-run',
    title: 'Born to Run',
    authors: ['Christopher McDougall'],
    topic: 'health',
    premium: false,
    description:
      'An injured runner travels to Mexico’s Copper Canyons to meet people who run huge distances for the joy of it. Take the footwear advice lightly and the enthusiasm seriously.',
  },
  {
    key: 'seven-principles',
    title: 'The Seven Principles for Making Marriage Work',
    authors: ['John Gottman', 'Nan Silver'],
    topic: 'family',
    premium: true,
    description:
      'Drawn from years of watching couples talk and argue. It shows how a marriage is built in small, ordinary moments of attention, and gives you exercises to do together.',
  },
  {
    key: 'enchiridion',
    title: 'The Enchiridion',
    authors: ['Epictetus'],
    topic: 'discipline',
    premium: false,
    description:
      'A pocket handbook from a teacher who was born a slave. It starts by sorting life into what is up to you and what is not, and never lets go of the difference. You can read it in an hour.',
    externalUrl: 'https://www.gutenberg.org/ebooks/45109',
  },
  {
    key: 'essentialism',
    title: 'Essentialism',
    authors: ['Greg McKeown'],
    topic: 'focus',
    premium: true,
    description:
      'A guide to doing fewer things, better. McKeown treats every yes as a trade and offers decent ways to say no. Useful when your next intention has three goals hiding in it.',
  },
  {
    key: 'walden',
    title: 'Walden',
    authors: ['Henry David Thoreau'],
    topic: 'purpose',
    premium: false,
    description:
      'Thoreau built a cabin by a pond and lived there for two years to find out how little he needed. Slow, stubborn and often funny, it asks what your possessions cost in hours of your life.',
    externalUrl: 'https://www.gutenberg.org/ebooks/205',
  },
  {
    key: 'outlive',
    title: 'Outlive',
    authors: ['Peter Attia', 'Bill Gifford'],
    topic: 'health',
    premium: true,
    description:
      'A doctor’s plan for staying capable into old age, built on strength, stamina, sleep and emotional health. Decide what you want to be able to do at eighty, then train backwards from there.',
  },
  {
    key: 'digital-minimalism',
    title: 'Digital Minimalism',
    authors: ['Cal Newport'],
    topic: 'focus',
    premium: false,
    description:
      'Step away from optional technology for thirty days, then let back only what earns its place. Just as good on what to do with the evenings that you win back.',
  },
  {
    key: 'war-of-art',
    title: 'The War of Art',
    authors: ['Steven Pressfield'],
    topic: 'discipline',
    premium: true,
    description:
      'Pressfield gives a name, Resistance, to whatever keeps you from the work you care about most. His cure is to turn up like a professional. Most chapters fit on one page.',
  },
  {
    key: 'book-you-wish',
    title: 'The Book You Wish Your Parents Had Read',
    authors: ['Philippa Perry'],
    topic: 'family',
    premium: true,
    description:
      'A psychotherapist on how your own childhood shows up in the way you parent. It is kind about mistakes, and clear that what counts is going back to repair them.',
  },
  {
    key: 'richest-man-in-babylon',
    title: 'The Richest Man in Babylon',
    authors: ['George S. Clason'],
    topic: 'money',
    premium: false,
    description:
      'Parables from the 1920s with advice that has not aged: keep a tenth of what you earn, clear your debts by a plan, and distrust quick riches. A good first book on money.',
  },
  {
    key: 'what-i-talk-about',
    title: 'What I Talk About When I Talk About Running',
    authors: ['Haruki Murakami'],
    topic: 'health',
    premium: false,
    description:
      'A novelist’s quiet memoir of running most days for decades. It is about keeping a promise to yourself, and carrying on with good grace as your times get slower.',
  },
  {
    key: 'second-mountain',
    title: 'The Second Mountain',
    authors: ['David Brooks'],
    topic: 'purpose',
    premium: true,
    description:
      'For the man who got what he aimed at and found it thin. Brooks makes the case for four commitments: to a vocation, a family, a philosophy or faith, and a community.',
  },
  {
    key: 'nonviolent-communication',
    title: 'Nonviolent Communication',
    authors: ['Marshall Rosenberg'],
    topic: 'family',
    premium: false,
    description:
      'A four-step way through hard conversations: say what you saw, what you feel, what you need and what you are asking for. Awkward at first, and worth the practice at home and at work.',
  },
  {
    key: 'your-money-or-your-life',
    title: 'Your Money or Your Life',
    authors: ['Vicki Robin', 'Joe Dominguez'],
    topic: 'money',
    premium: true,
    description:
      'Work out what you really earn in an hour, then price everything you buy in hours. Nine steps that bring your spending into line with what you say you value.',
  },
  {
    key: 'exercised',
    title: 'Exercised',
    authors: ['Daniel Lieberman'],
    topic: 'health',
    premium: true,
    description:
      'An evolutionary biologist explains why we are built both to move and to avoid moving. It takes the guilt out of not feeling like it, and shows why training with other people works.',
  },
  {
    key: 'seven-habits',
    title: 'The 7 Habits of Highly Effective People',
    authors: ['Stephen R. Covey'],
    topic: 'focus',
    premium: true,
    description:
      'Covey starts with character and ends with your calendar. His weekly planning, role by role, is the natural companion to the roles on your Identity page.',
  },
];
