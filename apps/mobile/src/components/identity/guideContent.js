import { getItemText } from '@daystone/domain/identityLists';

function joinItems(items) {
  return items.map(getItemText).join(' · ');
}

/** One entry for each of GUIDE_SECTIONS. `getPreview(identity)` returns what the user wrote. */
export const GUIDE_CONTENT = {
  roles: {
    title: 'Your roles',
    icon: 'people-outline',
    explanation: 'Who you want to show up as: father, athlete, friend.',
    durationMinutes: 1,
    screen: 'RoleListEditor',
    getPreview: ({ roles }) => joinItems(roles),
  },
  why: {
    title: 'Your why',
    icon: 'flame-outline',
    explanation: 'The reason that still holds on a hard day.',
    durationMinutes: 3,
    screen: 'WhyEditor',
    params: { mode: 'guided' },
    getPreview: ({ why }) => why.trim(),
  },
  ikigai: {
    title: 'Your Ikigai',
    icon: 'aperture-outline',
    explanation: 'Where love, skill, pay and need meet.',
    durationMinutes: 4,
    screen: 'IkigaiEditor',
    getPreview: ({ ikigai }) => ikigai.centre.trim(),
  },
  patterns: {
    title: 'Your patterns',
    icon: 'swap-vertical-outline',
    explanation: 'What you’re breaking, and what you’re building in its place.',
    durationMinutes: 2,
    screen: 'PatternListEditor',
    getPreview: ({ breaking, building }) => joinItems([...breaking, ...building]),
  },
};
