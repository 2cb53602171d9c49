/** @import { RequestBody, ResponseBody } from './client' */

/** @returns {ResponseBody<'listMeetups'>} */
export function listMeetups(api, params) {
  return api.get('/meetups', { params });
}

/** @returns {ResponseBody<'getNextMeetup'>} */
export function getNextMeetup(api) {
  return api.get('/meetups/next');
}

/** @returns {ResponseBody<'getMeetup'>} */
export function getMeetup(api, meetupId) {
  return api.get(`/meetups/${meetupId}`);
}

/** @returns {ResponseBody<'listAttendees'>} */
export function listAttendees(api, meetupId, params) {
  return api.get(`/meetups/${meetupId}/attendees`, { params });
}

/**
 * @param {RequestBody<'setRsvp'>} body
 * @returns {ResponseBody<'setRsvp'>}
 */
export function setRsvp(api, meetupId, body) {
  return api.put(`/meetups/${meetupId}/rsvp`, body);
}

/** @returns {ResponseBody<'listAllMeetups'>} */
export function listAllMeetups(api, params) {
  return api.get('/admin/meetups', { params });
}

/**
 * @param {RequestBody<'saveMeetup'>} body
 * @returns {ResponseBody<'saveMeetup'>}
 */
export function saveMeetup(api, meetupId, body) {
  return api.put(`/admin/meetups/${meetupId}`, body);
}

/** @returns {ResponseBody<'cancelMeetup'>} */
export function cancelMeetup(api, meetupId) {
  return api.post(`/admin/meetups/${meetupId}/cancel`);
}

export function deleteMeetup(api, meetupId) {
  return api.delete(`/admin/meetups/${meetupId}`);
}
