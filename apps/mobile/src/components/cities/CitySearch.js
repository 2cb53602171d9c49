import { searchCities } from '@daystone/domain/cities';
import { isBlank } from '@daystone/domain/text';
import { useDeferredValue, useState } from 'react';
import { Keyboard } from 'react-native';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { SearchField } from '../common/SearchField';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';
import { formatCityRegion, loadCitySearchIndex } from './cityTable';

const MAX_RESULT_COUNT = 6;

function CityResults({ query, onSelect }) {
  const cities = searchCities(loadCitySearchIndex(), query, MAX_RESULT_COUNT);
  return (
    <>
      <ListCard>
        {cities.map((city) => (
          <ListRow
            key={`${city.name} ${city.lat} ${city.lng}`}
            icon="location-outline"
            title={city.name}
            subtitle={formatCityRegion(city)}
            trailing={null}
            onPress={() => onSelect(city)}
          />
        ))}
        {cities.length === 0 && (
          <ListRow
            icon="map-outline"
            title="No place by that name"
            subtitle="Check the spelling, or try the nearest larger town."
          />
        )}
      </ListCard>
      <Text variant="caption" color="textMuted" align="center">
        Places from GeoNames, CC BY 4.0
      </Text>
    </>
  );
}

/**
 * Searches the bundled city table and calls `onSelect({ name, region, country, lat, lng })`. It does
 * not scroll by itself. `onSearchingChange` receives whether the field holds text. Other props go
 * to the field.
 */
export function CitySearch({ label, onSelect, onSearchingChange, ...fieldProps }) {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);

  function changeQuery(nextQuery) {
    setQuery(nextQuery);
    onSearchingChange?.(!isBlank(nextQuery));
  }

  function selectCity(city) {
    Keyboard.dismiss();
    changeQuery('');
    onSelect(city);
  }

  return (
    <Column gap="sm">
      <SearchField
        label={label}
        value={query}
        onChangeText={changeQuery}
        autoCapitalize="words"
        textContentType="addressCity"
        {...fieldProps}
      />
      {!isBlank(deferredQuery) && <CityResults query={deferredQuery} onSelect={selectCity} />}
    </Column>
  );
}
