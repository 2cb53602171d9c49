import { findNearestCity } from '@daystone/domain/cities';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useSubmit } from '../../hooks/useSubmit';
import { CitySearch } from '../cities/CitySearch';
import { loadCityTable } from '../cities/cityTable';
import { Button } from '../common/Button';
import { FieldError } from '../common/FieldError';
import { Text } from '../common/Text';
import { HomeAreaCard } from './HomeAreaCard';

const LOCATION_FAILURE_MESSAGES = {
  denied: 'Location is off for Daystone. Search for your town instead.',
  unavailable: 'Couldn’t find your location. Search for your town instead.',
};

/**
 * Edits `homeArea`, which is `{ city, homeLat, homeLng }` or null. During a search everything else,
 * `introduction` included, is hidden, so that the results fit above the keyboard.
 */
export function HomeAreaPicker({ introduction, homeArea, onChange }) {
  const { location } = useServices();
  const [isSearching, setIsSearching] = useState(false);
  const [locationStatus, setLocationStatus] = useState(null);

  function selectPlace({ name, lat, lng }) {
    setLocationStatus(null);
    onChange({ city: name, homeLat: lat, homeLng: lng });
  }

  const locating = useSubmit(async () => {
    Keyboard.dismiss();
    const { status, ...position } = await location.requestPosition();
    if (status !== 'granted') setLocationStatus(status);
    else selectPlace({ ...position, name: findNearestCity(loadCityTable(), position).name });
  });

  return (
    <>
      {!isSearching && introduction}
      {!isSearching && <HomeAreaCard homeArea={homeArea} onRemove={() => onChange(null)} />}
      <CitySearch
        label="Search for a town or city"
        onSearchingChange={setIsSearching}
        onSelect={selectPlace}
      />
      {!isSearching && (
        <>
          <Button
            label="Use my location"
            icon="navigate-outline"
            variant="secondary"
            isLoading={locating.isSubmitting}
            onPress={locating.submit}
          />
          <FieldError message={LOCATION_FAILURE_MESSAGES[locationStatus]} />
          <Text variant="caption" color="textMuted" align="center">
            Kept approximate, and never shown to members.
          </Text>
        </>
      )}
    </>
  );
}
