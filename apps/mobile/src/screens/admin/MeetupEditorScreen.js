import { MEETUP_TEXT_LIMITS } from '@daystone/domain/meetups';
import { saveMeetup } from '../../api/meetups';
import { EditorScreen } from '../../components/admin/EditorScreen';
import { FormSection, FormTextField } from '../../components/admin/FormFields';
import { CoordinatesField, PocketField, StartField } from '../../components/admin/MeetupFields';
import {
  buildMeetupBody,
  buildMeetupValues,
  buildNewMeetupValues,
  getCapacityError,
} from '../../components/admin/meetupForm';
import { useToday } from '../../hooks/useToday';

const FIELDS_BY_ERROR_CODE = {
  POCKET_NOT_FOUND: 'pocketId',
  START_IN_PAST: 'start',
  LOCAL_TIME_SKIPPED: 'start',
  CAPACITY_BELOW_ATTENDEE_COUNT: 'capacity',
};

export function MeetupEditorScreen({ route }) {
  const today = useToday();
  const meetup = route.params?.meetup;

  return (
    <EditorScreen
      noun="meet-up"
      resourceId={meetup?.id}
      defaultValues={meetup ? buildMeetupValues(meetup) : buildNewMeetupValues(today)}
      save={(api, meetupId, values) => saveMeetup(api, meetupId, buildMeetupBody(values))}
      fieldsByErrorCode={FIELDS_BY_ERROR_CODE}
    >
      <FormSection title="What">
        <FormTextField
          name="title"
          label="Title"
          placeholder="A few words that say what it is"
          limit={MEETUP_TEXT_LIMITS.title}
          requiredMessage="Give it a title."
        />
        <FormTextField
          name="description"
          label="The plan (optional)"
          placeholder="What happens, and what to bring"
          limit={MEETUP_TEXT_LIMITS.description}
          multiline
        />
      </FormSection>
      <FormSection title="Who">
        <PocketField />
        <FormTextField
          name="capacity"
          label="Places"
          hint="It shows as Full once this many are going."
          getError={getCapacityError}
          inputMode="numeric"
        />
      </FormSection>
      <FormSection title="When">
        <StartField />
      </FormSection>
      <FormSection title="Where">
        <FormTextField
          name="venueName"
          label="Venue"
          placeholder="Where everyone meets"
          limit={MEETUP_TEXT_LIMITS.venueName}
          requiredMessage="Name the meeting point."
        />
        <FormTextField
          name="venueAddress"
          label="Address (optional)"
          placeholder="Street and town"
          limit={MEETUP_TEXT_LIMITS.venueAddress}
          autoCapitalize="words"
        />
        <CoordinatesField />
      </FormSection>
    </EditorScreen>
  );
}
