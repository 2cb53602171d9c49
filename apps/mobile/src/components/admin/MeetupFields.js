import { getLocalDate } from '@daystone/domain/dates';
import { parseCoordinates } from '@daystone/domain/meetups';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useAdminPockets } from '../../hooks/useAdmin';
import { useOpenDirections } from '../../hooks/useOpenDirections';
import { usePocket } from '../../hooks/usePockets';
import { buildLocalInstant, getTimeOfDay } from '../../utils/formatDates';
import { DateTimeRow } from '../common/DateTimeRow';
import { Divider } from '../common/Divider';
import { FieldError } from '../common/FieldError';
import { ListRow } from '../common/ListRow';
import { Column } from '../common/Stack';
import { TextButton } from '../common/TextButton';
import { formatTimeZone } from '../meetups/meetupDisplay';
import { PocketPickerSheet } from '../pockets/PocketPickerSheet';
import { FormTextField } from './FormFields';
import { getCoordinatesError } from './meetupForm';
import { TimeZoneSheet } from './TimeZoneSheet';

// The pickers work in the phone's time zone. A fixed time for the date, and a fixed date for the
// time, keep the phone's own clock changes from shifting the venue's values.
const DATE_PICKER_TIME = '12:00';
const TIME_PICKER_DATE = '2023-01-01';

export function PocketField() {
  const navigation = useNavigation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const {
    field: { value: pocketId, onChange },
    fieldState: { error },
  } = useController({ name: 'pocketId', rules: { required: 'Choose the Pocket that hosts it.' } });
  const pagedQuery = useAdminPockets();
  const pocket = usePocket(pocketId).data;
  const rowProps =
    pagedQuery.items?.length === 0
      ? { subtitle: 'Create the first Pocket', onPress: () => navigation.navigate('PocketEditor') }
      : { subtitle: pocket?.name ?? 'Choose one', onPress: () => setIsSheetVisible(true) };

  return (
    <Column>
      <ListRow icon="people-outline" title="Host Pocket" {...rowProps} />
      <FieldError message={error?.message} />
      <PocketPickerSheet
        pagedQuery={pagedQuery}
        pocketId={pocketId}
        isVisible={isSheetVisible}
        onSelect={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </Column>
  );
}

/** Edits `{ localDate, localTime, timeZone }`: the start as clocks at the venue show it. */
export function StartField() {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const {
    field: { value: start, onChange },
    fieldState: { error },
  } = useController({ name: 'start' });

  return (
    <Column>
      <DateTimeRow
        icon="calendar-outline"
        title="Date"
        mode="date"
        value={buildLocalInstant(start.localDate, DATE_PICKER_TIME)}
        onChange={(instant) => onChange({ ...start, localDate: getLocalDate(instant) })}
      />
      <Divider />
      <DateTimeRow
        icon="time-outline"
        title="Start time"
        subtitle="At the venue"
        mode="time"
        value={buildLocalInstant(TIME_PICKER_DATE, start.localTime)}
        onChange={(instant) => onChange({ ...start, localTime: getTimeOfDay(instant) })}
      />
      <Divider />
      <ListRow
        icon="globe-outline"
        title="Time zone"
        subtitle={formatTimeZone(start.timeZone)}
        onPress={() => setIsSheetVisible(true)}
      />
      <FieldError message={error?.message} />
      <TimeZoneSheet
        timeZone={start.timeZone}
        isVisible={isSheetVisible}
        onSelect={(timeZone) => onChange({ ...start, timeZone })}
        onClose={() => setIsSheetVisible(false)}
      />
    </Column>
  );
}

export function CoordinatesField() {
  const [coordinates, venueName] = useWatch({ name: ['coordinates', 'venueName'] });
  const openDirections = useOpenDirections();
  const position = parseCoordinates(coordinates);
  const checkButton = position && (
    <TextButton
      label="Check"
      accessibilityLabel="Check in the maps app"
      isCompact
      onPress={() => openDirections({ ...position, venueName })}
    />
  );

  return (
    <FormTextField
      name="coordinates"
      label="Coordinates"
      placeholder="Latitude, longitude"
      hint="Drop a pin in your maps app and paste its coordinates. Directions lead there."
      getError={getCoordinatesError}
      keyboardType="numbers-and-punctuation"
      autoCorrect={false}
      trailing={checkButton}
    />
  );
}
