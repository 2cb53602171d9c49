import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { getErrorMessage } from '../api/errorMessages';
import { getMeetup, getNextMeetup, listAttendees, listMeetups, setRsvp } from '../api/meetups';
import { selectUser } from '../store/selectors';
import { findListedItem } from '../utils/findListedItem';
import { useAccount, useAccountState } from './useAccount';
import { usePagedQuery } from './usePagedQuery';
import { useServices } from './useServices';

const RSVP_MESSAGES = {
  MEETUP_FULL: 'The last place has just been taken.',
  MEETUP_CANCELLED: 'This meet-up has just been cancelled.',
  MEETUP_STARTED: 'This meet-up has already started.',
  MEETUP_NOT_FOUND: 'This meet-up has been removed.',
  SUSPENDED: 'You can’t join meet-ups while you’re suspended from the community.',
};

function useNextMeetupKey() {
  const { homeLat, homeLng } = useAccountState(selectUser);
  return ['meetups', 'next', { homeLat, homeLng }];
}

/** `filter` holds the query parameters of listMeetups. */
export function useMeetups(filter) {
  const { api } = useAccount();
  return usePagedQuery({
    queryKey: ['meetups', 'list', filter],
    fetchPage: (cursor) => listMeetups(api, { ...filter, cursor }),
  });
}

export function useNextMeetup() {
  const { api } = useAccount();
  return useQuery({ queryKey: useNextMeetupKey(), queryFn: () => getNextMeetup(api) });
}

/** Until it has loaded, and offline, a meetup shows what a list or the Dashboard knows of it. */
export function useMeetup(meetupId) {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  const nextMeetupKey = useNextMeetupKey();

  function buildPlaceholder() {
    const nextMeetup = queryClient.getQueryData(nextMeetupKey)?.meetup;
    const meetup =
      nextMeetup?.id === meetupId ? nextMeetup : findListedItem(queryClient, ['meetups'], meetupId);
    return meetup && { ...meetup, attendeePreview: [] };
  }

  return useQuery({
    queryKey: ['meetups', 'detail', meetupId],
    queryFn: () => getMeetup(api, meetupId),
    placeholderData: buildPlaceholder,
    staleTime: 0,
  });
}

export function useAttendees(meetupId) {
  const { api } = useAccount();
  return usePagedQuery({
    queryKey: ['meetups', 'attendees', meetupId],
    fetchPage: (cursor) => listAttendees(api, meetupId, { cursor }),
    staleTime: 0,
  });
}

/** Returns a mutation whose variable is the RSVP status, 'going' or 'not'. */
export function useRsvpMutation(meetupId) {
  const { api } = useAccount();
  const { haptics, snackbar } = useServices();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (status) => setRsvp(api, meetupId, { status }),
    onSuccess(meetup) {
      if (meetup.rsvpStatus === 'going') haptics.playSuccess();
      queryClient.setQueryData(['meetups', 'detail', meetupId], meetup);
    },
    onError: (error) => snackbar.show({ text: getErrorMessage(error, RSVP_MESSAGES) }),
    onSettled: () => queryClient.invalidateQueries({ queryKey: ['meetups'] }),
  });
}
