import { LIST_RULES, normalizeItemText, validateItemText } from '@daystone/domain/identityLists';
import { getTextError } from '../../utils/textErrors';

export const LIST_CONTENT = {
  roles: {
    title: 'Roles',
    noun: 'role',
    icon: 'people-outline',
    question: 'Who do you want to show up as?',
    explanation: 'Name the parts of your life that matter most. Three to five is plenty.',
    fieldLabel: 'New role',
    placeholder: 'Add a role',
    suggestions: [
      'Father',
      'Athlete',
      'Friend',
      'Husband',
      'Partner',
      'Son',
      'Brother',
      'Builder',
      'Leader',
      'Mentor',
      'Student',
      'Neighbour',
    ],
  },
  breaking: {
    title: 'Breaking',
    noun: 'pattern',
    icon: 'remove-circle-outline',
    color: 'error',
    question: 'What are you leaving behind?',
    explanation: 'The things you do on autopilot that take more than they give.',
    fieldLabel: 'New pattern to break',
    placeholder: 'Add a pattern to break',
    suggestions: [
      'Scrolling in bed',
      'Hitting snooze',
      'Bottling things up',
      'Saying yes to everything',
      'Drinking to unwind',
      'Putting off hard conversations',
    ],
  },
  building: {
    title: 'Building',
    noun: 'pattern',
    icon: 'arrow-up-circle-outline',
    color: 'success',
    question: 'What will you do instead?',
    explanation: 'The ways of acting that you want to become second nature.',
    fieldLabel: 'New pattern to build',
    placeholder: 'Add a pattern to build',
    suggestions: [
      'Read before sleep',
      'Hardest task first',
      'Ask for help sooner',
      'Pause before I react',
      'Full attention at home',
      'Say what I mean',
    ],
  },
};

export function getListFullMessage(section) {
  return `This list holds up to ${LIST_RULES[section].maxItemCount}. Delete one to make room.`;
}

/** Returns the message to show beside the field, or null when `text` is valid. */
export function getItemTextError(text, { section, otherItems }) {
  const { noun } = LIST_CONTENT[section];
  if (validateItemText(text, { section, otherItems }) === 'DUPLICATE') {
    return `You already have that ${noun}.`;
  }
  const { textLimit } = LIST_RULES[section];
  return getTextError(normalizeItemText(text), textLimit, `Give the ${noun} a name.`);
}
