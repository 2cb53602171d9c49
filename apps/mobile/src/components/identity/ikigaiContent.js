import { palettes } from '../../styles/colors';

const [amber, teal, blue, red] = palettes.light.chartSeries;

/**
 * `nextLabel` is for the button that leads to the field. The first of `prompts` is the usual
 * question; the others ask the same thing another way.
 */
export const IKIGAI_CONTENT = {
  love: {
    title: 'What you love',
    diagramLabel: 'What you\nlove',
    color: red,
    example: 'Long days outside. Cooking for friends.',
    prompts: [
      {
        question: 'What do you love?',
        hint: 'Think of what you’d still do if nobody paid you or ever found out.',
      },
      {
        question: 'When do you lose track of time?',
        hint: 'Picture the last time you looked up and two hours had gone.',
      },
      {
        question: 'What did you love at twelve?',
        hint: 'Before it had to be useful. Some of it is probably still true.',
      },
    ],
  },
  goodAt: {
    title: 'What you’re good at',
    diagramLabel: 'Good\nat',
    nextLabel: 'Next: what you’re good at',
    color: amber,
    example: 'Staying calm. Explaining hard things simply.',
    prompts: [
      {
        question: 'What are you good at?',
        hint: 'Think of what people come to you for, and what feels easy to you but hard to them.',
      },
      {
        question: 'What do people thank you for?',
        hint: 'The compliments you brush off are often the accurate ones.',
      },
      {
        question: 'What could you teach tomorrow?',
        hint: 'No notes, no preparation, and a room full of beginners.',
      },
    ],
  },
  paidFor: {
    title: 'What you can be paid for',
    diagramLabel: 'Paid\nfor',
    nextLabel: 'Next: what pays',
    color: teal,
    example: 'Running projects. Fixing what others can’t.',
    prompts: [
      {
        question: 'What can you be paid for?',
        hint: 'Include what pays you now, and what could with a year of practice.',
      },
      {
        question: 'Which problems do you solve?',
        hint: 'Forget the job title. What gets worse when you’re away?',
      },
      {
        question: 'What would you offer on your own?',
        hint: 'If your job ended today, who would you call first, and with what?',
      },
    ],
  },
  worldNeeds: {
    title: 'What the world needs',
    diagramLabel: 'World\nneeds',
    nextLabel: 'Next: what’s needed',
    color: blue,
    example: 'Patient teachers. Neighbours who turn up.',
    prompts: [
      {
        question: 'What does the world need?',
        hint: 'Your world counts: your home, your street, your trade.',
      },
      {
        question: 'What can’t you walk past?',
        hint: 'What frustrates you can point to what you care about.',
      },
      {
        question: 'Who did you need ten years ago?',
        hint: 'Someone is standing there now.',
      },
    ],
  },
  centre: {
    title: 'Where they meet',
    diagramLabel: 'Ikigai',
    nextLabel: 'Next: where they meet',
    example: 'Make useful things and pass on the craft.',
    prompts: [
      {
        question: 'Where do they meet?',
        hint: 'Find the thread that runs through your answers and put it in one sentence.',
      },
      {
        question: 'What is worth getting up for?',
        hint: 'Start with a verb. It only has to be true for now.',
      },
      {
        question: 'What would you be known for?',
        hint: 'Imagine ten good years spent on all four.',
      },
    ],
  },
};
