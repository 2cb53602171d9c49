import { capitalize } from 'es-toolkit';
import { useAccount } from '../../hooks/useAccount';
import { useDeleteComment } from '../../hooks/useComments';
import { useMemberBlocking } from '../../hooks/useMembers';
import { useDeletePost } from '../../hooks/usePosts';
import { useServices } from '../../hooks/useServices';
import { ActionSheet } from '../common/ActionSheet';

const DELETION_WARNINGS = {
  post: 'Its likes and comments go with it. This can’t be undone.',
  comment: 'This can’t be undone.',
};

/** `sheet` comes from useSheet, and its subject is a post or comment with its `contentType`. */
export function ContentMenu({ sheet, onReport, onPostDeleted }) {
  const { userId } = useAccount();
  const { dialogs, snackbar } = useServices();
  const { blockMember } = useMemberBlocking();
  const deletions = { post: useDeletePost(), comment: useDeleteComment() };
  const content = sheet.subject;
  const { contentType, author } = content;

  function handleDeleted() {
    snackbar.show({ text: `${capitalize(contentType)} deleted.` });
    if (contentType === 'post') onPostDeleted?.();
  }

  async function deleteContent() {
    const isConfirmed = await dialogs.confirm({
      title: `Delete this ${contentType}?`,
      message: DELETION_WARNINGS[contentType],
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deletions[contentType].mutate(content, { onSuccess: handleDeleted });
  }

  const authorActions = [
    {
      title: `Delete ${contentType}`,
      icon: 'trash-outline',
      isDestructive: true,
      onPress: deleteContent,
    },
  ];
  const readerActions = [
    { title: `Report ${contentType}`, icon: 'flag-outline', onPress: () => onReport(content) },
    author && {
      title: `Block ${author.displayName}`,
      icon: 'ban-outline',
      isDestructive: true,
      onPress: () => blockMember(author),
    },
  ];
  const isOwn = author?.id === userId;

  return (
    <ActionSheet
      title={isOwn ? `Your ${contentType}` : `This ${contentType}`}
      actions={isOwn ? authorActions : readerActions}
      isVisible={sheet.isVisible}
      onClose={sheet.close}
    />
  );
}
