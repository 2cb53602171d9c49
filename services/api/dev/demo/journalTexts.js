export const YESTERDAY_BODY =
  'Left the laptop at the office. Built a fort with the boys and didn’t think about the launch once.';

/** Answers by prompt index. Chapters take turns through each list. */
export const PROMPT_ANSWERS = {
  1: [
    'A year ago I still thought things would calm down by themselves. They didn’t. Then Theo asked why I am always tired, and I had no answer I was willing to say out loud.',
    'Because the last ninety days worked, and I know what I am like with a gap. One week off becomes a season.',
  ],
  3: [
    'The workshop. I talk about it as if it is about to fail, and it has paid the mortgage for three years.',
    'My marriage. We laughed in the kitchen for ten minutes tonight over nothing at all.',
  ],
  6: [
    'Fitting Mum’s kitchen. She opened every drawer twice.',
    'Closing the last chapter. Nobody clapped, and I didn’t need them to.',
  ],
  9: [
    'A garden, two healthy boys and my own name on the van. I wanted them so much, and most days I walk straight past all three.',
  ],
  12: [
    'Ninety mornings that began on purpose.',
    'Ten strict pull-ups, and the boys no longer checking whether I am listening before they speak.',
  ],
  14: [
    '“I’ll do it properly tomorrow.” It sounds like high standards. It is just a way of not starting.',
    '“It’s for the family.” Some of the late nights are. Most are because work is easier than bath time.',
  ],
  17: ['Kit by the door, phone in the kitchen, book on the pillow. It took four minutes.'],
  20: [
    'I had to think for a long time, which is an answer in itself. I have never missed one of the boys’ birthdays.',
    'Reading. Ten pages, every night, since the first day of this chapter.\n\nIt sounds small, but it is the first thing in years I said I would do and then simply did.',
  ],
  23: [
    'Ringing the supplier about the late oak. It cost me a whole afternoon of half-working, and the call took six minutes.',
  ],
  26: [
    'The feeling that the day owes me an hour of my own.',
    'Much less, now that the phone sleeps downstairs. Last night it was a good book, which I can forgive.',
  ],
  30: [
    'The Three Peaks with Dad, when I was nineteen. He sang on the last descent so that I wouldn’t notice he was limping.',
  ],
  32: [
    'Climbing. Trees, walls, the school roof once. I took the boys to the bouldering wall and was the last one to leave.',
  ],
  34: [
    'Get down on the floor with a grandchild, and get back up without making a speech about it.',
    'Walk up Pen-y-ghent with the boys and carry my own lunch.',
  ],
  45: ['Sleep, and fewer promises made in a good mood.'],
  56: ['The one about my brother and the van. I can’t even remember the amount.'],
  60: ['Telling Dad that I don’t want the business to stay the size he left it.'],
  74: ['What matters is mostly decided before nine in the morning. Go to bed.'],
  90: ['“Came back anyway.”', '“Home by six.”'],
};

export const PARAGRAPHS = [
  'Up before the alarm. The gym was empty and the bar felt lighter than last week. I keep expecting the mornings to get easy; they only get familiar.',
  'A slow day at the bench. Cut the same joint twice because I was thinking about invoices. One thing at a time is still the hardest instruction I know.',
  'Rang Dad on the drive home. We talked about his tomatoes for twenty minutes and I think we both knew it was about something else.',
  'Coffee with Arun at the café by the canal. He asked how I really was, and I surprised myself by telling him.',
  'Snapped at Theo over a spilt drink. Went back up after lights out and said sorry. He had already forgotten, but I needed him to hear it.',
  'Ran along the river in the rain. Nothing solved, but everything was the right size again by the second bridge.',
  'Two hours on the launch with the door shut and the phone in the van. More done than in the whole of Monday.',
  'Didn’t want to do any of it today. Did the short version of everything and went to bed. That counts.',
  'Zoë said the house feels calmer lately. I nearly made a joke of it. Said thank you instead.',
  'Cooked for six and burnt the rice. Nobody minded. A full table is still my favourite sound.',
  'Said no to a job that would have eaten three weekends. Felt sick for an hour and light for the rest of the day.',
  'Read on the back step until it was too dark to see. I had forgotten that an evening can be that long.',
];
