import { screen } from '@testing-library/react-native';
import { buildIdentity } from '@daystone/domain/identity';
import { buildEntryRecord, buildTwoChapterRecords, renderAppWithPrompts } from '../support/journal';
import { buildRecord } from '../support/records';
import { pressButton } from '../support/renderApp';

const MARKUP = '<img src=x>';

function buildSnapshot(why) {
  return buildIdentity([{ section: 'why', value: why }]);
}

function renderStory(chapterId, { chapterOverrides, body = 'Read' } = {}) {
  const records = [
    ...buildTwoChapterRecords({
      identitySnapshot: buildSnapshot('Earlier why'),
      ...chapterOverrides,
    }),
    buildRecord('identitySection', { section: 'why', value: 'Current why' }),
    buildEntryRecord('2027-02-28', 'Ran', 'free'),
    buildEntryRecord('2027-02-03', body),
    buildEntryRecord('2027-03-01', 'Slept'),
  ];
  return renderAppWithPrompts({ records, screen: 'ChapterStory', params: { chapterId } });
}

function listTexts(pattern) {
  return screen.getAllByText(pattern).map(({ props }) => props.children);
}

test('has the chapter’s own entries, oldest first', async () => {
  await renderStory('chapter-1');

  expect(listTexts(/^Chapter \d · Day/)).toEqual(['Chapter 1 · Day 3', 'Chapter 1 · Day 28']);
});

test('shows the prompt above an answer but not above free writing', async () => {
  await renderStory('chapter-1');

  expect(listTexts(/^Prompt/)).toEqual(['Prompt 3?']);
});

test('counts the chapter’s entries on the cover', async () => {
  await renderStory('chapter-1');

  expect(screen.getByLabelText('2 entries')).toBeOnTheScreen();
});

test('a closed chapter has the identity of its time', async () => {
  await renderStory('chapter-1');

  expect(listTexts(/^(Earlier|Current) why$/)).toEqual(['Earlier why']);
});

test('the active chapter has the current identity', async () => {
  await renderStory('chapter-2');

  expect(listTexts(/^(Earlier|Current) why$/)).toEqual(['Current why']);
});

test('a closed chapter ends with its reflection and rating', async () => {
  await renderStory('chapter-1', { chapterOverrides: { identitySnapshot: null } });

  expect(screen.getByText('It went well.')).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'Rated 4 out of 5' })).toBeOnTheScreen();
});

test('the PDF escapes the title, intention, identity, entry and reflection', async () => {
  const chapterOverrides = {
    intention: MARKUP,
    reflection: MARKUP,
    identitySnapshot: buildSnapshot(MARKUP),
  };
  const { sharing } = await renderStory('chapter-1', { chapterOverrides, body: MARKUP });

  await pressButton('Export as PDF');

  const [{ html }] = sharing.sharePdf.mock.lastCall;
  expect(html.match(/(<|&lt;)img src=x/g)).toEqual(Array(5).fill('&lt;img src=x'));
});

test('a failed export is explained', async () => {
  const { sharing, snackbar } = await renderStory('chapter-1');
  sharing.sharePdf.mockRejectedValue(new Error('Disk full'));

  await pressButton('Share as PDF');

  expect(snackbar.show).toHaveBeenCalledWith({
    text: 'Couldn’t make the PDF. Check your phone’s free space and try again.',
  });
});
