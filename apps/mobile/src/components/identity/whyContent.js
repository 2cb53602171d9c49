export const WHY_EXAMPLES = [
  'So the people I love can count on me.',
  'To reach seventy strong, curious and owing no apologies.',
  'To be the man I needed when I was fifteen.',
];

/** Each question after the first asks about the previous answer. */
export const WHY_PROMPTS = [
  {
    question: 'What do you most want to change?',
    hint: 'Start with the plain, practical answer. We’ll dig from there.',
    placeholder: 'I want to…',
  },
  {
    question: 'Why does that matter?',
    hint: 'What would it give you that you don’t have now?',
    placeholder: 'Because…',
  },
  {
    question: 'And why does that matter?',
    hint: 'Think of who else would feel the difference.',
    placeholder: 'Because…',
  },
  {
    question: 'Once more: why does that matter?',
    hint: 'If this one is hard to write, you’re close.',
    placeholder: 'Because…',
  },
];
