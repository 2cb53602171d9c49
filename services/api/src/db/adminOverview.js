import { whereScheduled } from './meetups.js';

export function fetchAdminOverview(db, now) {
  return db.first({
    reviewCaseCount: db('reviewCases').count(),
    replyReportCount: db('aiReports').count(),
    libraryItemCount: db('libraryItems').count(),
    pocketCount: db('pockets').count(),
    upcomingMeetupCount: whereScheduled(db('meetups'), now).count(),
  });
}
