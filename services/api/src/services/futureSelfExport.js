export { listMessages as exportFutureSelfMessages } from '../db/aiMessages.js';
export { listUserReplyReports as exportFutureSelfReports } from '../db/aiReports.js';
