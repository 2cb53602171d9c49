import {
  deleteOwnContent,
  listOwnBlocks,
  listOwnComments,
  listOwnLikes,
  listOwnPosts,
  listOwnReports,
} from '../db/communityAccount.js';
import { deleteImages } from '../db/images.js';

export async function exportCommunityData(db, userId) {
  return {
    posts: await listOwnPosts(db, userId),
    comments: await listOwnComments(db, userId),
    likes: await listOwnLikes(db, userId),
    reports: await listOwnReports(db, userId),
    blocks: await listOwnBlocks(db, userId),
  };
}

/**
 * Call it before deleting the users row, which anonymizes the remaining posts and comments. Images
 * are always deleted. Returns their keys, for removeImageFiles after the commit.
 */
export async function deleteCommunityData(trx, { userId, shouldDeletePosts }) {
  if (shouldDeletePosts) await deleteOwnContent(trx, userId);
  return deleteImages(trx, { ownerId: userId });
}
