import { chapterSchema } from '../../../schemas/chapter.js';

export default { type: 'chapter', table: 'chapters', keyFields: ['id'], dataSchema: chapterSchema };
