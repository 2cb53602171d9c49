import { kebabCase } from 'es-toolkit';
import { createDemoMember } from '../createDemoMember.js';
import { DEMO_PROFILES } from '../profiles.js';

export const name = 'communityMembers';

const MEMBERS = [
  { displayName: 'Luis B.', habitCount: 12, closedChapterCount: 1, chapterDay: 8 },
  { displayName: 'Dan W.', habitCount: 11, closedChapterCount: 0, chapterDay: 61 },
  { displayName: 'Omar H.', habitCount: 10, closedChapterCount: 0, chapterDay: 47 },
  { displayName: 'Piotr N.', habitCount: 9, closedChapterCount: 0, chapterDay: 23 },
  { displayName: 'Ken M.', habitCount: 9, closedChapterCount: 0, chapterDay: 75 },
  { displayName: 'Callum F.', habitCount: 8, closedChapterCount: 0, chapterDay: 16 },
  { displayName: 'Yusuf A.', habitCount: 8, closedChapterCount: 0, chapterDay: 38 },
  { displayName: 'Theo G.', habitCount: 7, closedChapterCount: 0, chapterDay: 52 },
  { displayName: 'Rhys E.', habitCount: 7, closedChapterCount: 0, chapterDay: 9 },
  { displayName: 'Jon K.', habitCount: 4, closedChapterCount: 0, chapterDay: 31 },
  { displayName: 'Wei L.', habitCount: 4, closedChapterCount: 1, chapterDay: 19 },
  { displayName: 'Seán D.', habitCount: 4, closedChapterCount: 0, chapterDay: 66 },
  { displayName: 'Ibrahim T.', habitCount: 3, closedChapterCount: 2, chapterDay: 4 },
  { displayName: 'Nathan P.', habitCount: 3, closedChapterCount: 0, chapterDay: 27 },
  { displayName: 'Kofi J.', habitCount: 3, closedChapterCount: 0, chapterDay: 83 },
  { displayName: 'Matteo V.', habitCount: 2, closedChapterCount: 1, chapterDay: 40 },
  { displayName: 'Harry Q.', habitCount: 2, closedChapterCount: 0, chapterDay: 14 },
  { displayName: 'Dev I.', habitCount: 2, closedChapterCount: 0, chapterDay: 6 },
  { displayName: 'Ewan Y.', habitCount: 1, closedChapterCount: 0, chapterDay: 3 },
  { displayName: 'Rick Z.', habitCount: 1, closedChapterCount: 0, chapterDay: 2 },
];

export async function seedShared(db) {
  for (const member of MEMBERS) {
    const email = `${kebabCase(member.displayName)}@example.com`;
    await createDemoMember(db, { ...DEMO_PROFILES.free, ...member, email, seeders: ['habits'] });
  }
}
