import { journalConflictSchema } from '../../../schemas/journal.js';
import { removeConflict } from '../../journalConflicts.js';

export default {
  type: 'journalConflict',
  table: 'journal_conflicts',
  keyFields: ['id'],
  dataSchema: journalConflictSchema,
  pageCost: 10,
  remove: removeConflict,
};
