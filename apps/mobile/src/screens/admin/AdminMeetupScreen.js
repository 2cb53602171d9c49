import { isScheduledStatus } from '@daystone/domain/meetups';
import { cancelMeetup, deleteMeetup } from '../../api/meetups';
import { DestructiveButton } from '../../components/admin/DestructiveButton';
import { getExistingResource } from '../../components/common/DetailScreen';
import { Text } from '../../components/common/Text';
import { TextButton } from '../../components/common/TextButton';
import { MeetupLayout } from '../../components/meetups/MeetupLayout';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMeetup } from '../../hooks/useMeetups';

function RemovalControl({ meetup: { id, title, status, isDeletable }, onDeleted }) {
  if (isDeletable) {
    return (
      <DestructiveButton
        label="Remove meet-up"
        icon="trash-outline"
        confirmation={{
          title: `Remove “${title}”?`,
          message: 'This can’t be undone.',
          confirmLabel: 'Remove',
        }}
        sendRequest={(api) => deleteMeetup(api, id)}
        onDone={onDeleted}
      />
    );
  }
  if (isScheduledStatus(status)) {
    return (
      <DestructiveButton
        label="Cancel meet-up"
        icon="close-circle-outline"
        confirmation={{
          title: `Cancel “${title}”?`,
          message: 'Everyone who’s going will see it as cancelled. This can’t be undone.',
          confirmLabel: 'Call it off',
          cancelLabel: 'Keep it',
        }}
        sendRequest={(api) => cancelMeetup(api, id)}
      />
    );
  }
  return (
    <Text variant="small" color="textMuted" align="center">
      It’s still listed for those who signed up. You can remove it a few hours after its start time.
    </Text>
  );
}

export function AdminMeetupScreen({ navigation, route }) {
  const isOnline = useIsOnline();
  const query = useMeetup(route.params.meetupId);
  const meetup = getExistingResource(query);
  const editButton = isScheduledStatus(meetup?.status) && (
    <TextButton
      label="Edit"
      isDisabled={!isOnline}
      onPress={() => navigation.navigate('MeetupEditor', { meetup })}
    />
  );

  return (
    <MeetupLayout
      query={query}
      action={editButton}
      footer={
        meetup &&
        !query.isPlaceholderData && <RemovalControl meetup={meetup} onDeleted={navigation.goBack} />
      }
    />
  );
}
