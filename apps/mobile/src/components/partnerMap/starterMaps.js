/** The positions of a starter's four categories, each with two circles, on an upright phone. */
const POSITIONS = [
  {
    x: -76,
    y: -128,
    circles: [
      { x: -134, y: -222 },
      { x: -44, y: -252 },
    ],
  },
  {
    x: 84,
    y: -96,
    circles: [
      { x: 56, y: -208 },
      { x: 140, y: -184 },
    ],
  },
  {
    x: -80,
    y: 100,
    circles: [
      { x: -138, y: 190 },
      { x: -52, y: 218 },
    ],
  },
  {
    x: 80,
    y: 128,
    circles: [
      { x: 46, y: 250 },
      { x: 136, y: 222 },
    ],
  },
];

function layOutCategories(labelsByCategory) {
  return Object.entries(labelsByCategory).map(([name, labels], index) => {
    const { circles, ...position } = POSITIONS[index];
    return {
      name,
      ...position,
      circles: labels.map((label, circleIndex) => ({ label, ...circles[circleIndex] })),
    };
  });
}

export const STARTER_MAPS = [
  {
    title: 'The people in my corner',
    subtitle: 'Family, mentors, friends and work',
    icon: 'people-outline',
    categories: layOutCategories({
      Family: ['Parent', 'Sibling'],
      Mentors: ['Coach', 'Teacher'],
      Friends: ['Oldest friend', 'Training partner'],
      Work: ['Ally', 'Adviser'],
    }),
  },
  {
    title: 'What I want in a partner',
    subtitle: 'Values, character and a life together',
    icon: 'heart-outline',
    categories: layOutCategories({
      Values: ['Honesty', 'Family first'],
      Character: ['Kind', 'Curious'],
      'Life together': ['Shared goals', 'Laughter'],
      'What I bring': ['Patience', 'Loyalty'],
    }),
  },
];
