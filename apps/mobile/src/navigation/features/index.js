import { adminFeature } from './admin';
import { chaptersFeature } from './chapters';
import { communityFeature } from './community';
import { dashboardFeature } from './dashboard';
import { deepWorkFeature } from './deepWork';
import { futureSelfFeature } from './futureSelf';
import { habitsFeature } from './habits';
import { identityFeature } from './identity';
import { insightsFeature } from './insights';
import { journalFeature } from './journal';
import { libraryFeature } from './library';
import { meetupsFeature } from './meetups';
import { partnerMapFeature } from './partnerMap';
import { premiumFeature } from './premium';
import { profileFeature } from './profile';

/**
 * What each feature adds to the signed-in app, in tab order:
 * - `screens`: `{ name, component, isModal? }` entries of the native stack
 * - `tab`: an optional `{ name, icon, component }`
 * - `rootComponents`: optional components that stay mounted above every screen, such as schedulers
 */
export const FEATURES = [
  dashboardFeature,
  habitsFeature,
  journalFeature,
  identityFeature,
  communityFeature,
  chaptersFeature,
  insightsFeature,
  deepWorkFeature,
  partnerMapFeature,
  meetupsFeature,
  libraryFeature,
  adminFeature,
  premiumFeature,
  futureSelfFeature,
  profileFeature,
];
