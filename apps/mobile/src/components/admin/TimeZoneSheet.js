import { foldText, normalizeLine } from '@daystone/domain/text';
import timeZones from '@vvo/tzdb/raw-time-zones.json';
import { partition } from 'es-toolkit';
import { useState } from 'react';
import { OptionList } from '../common/OptionList';
import { SearchField } from '../common/SearchField';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';

const MAX_RESULT_COUNT = 20;

/** An empty `query` finds only the zone that `selectedTimeZone` belongs to. */
function searchTimeZones(query, selectedTimeZone) {
  const term = foldText(normalizeLine(query));
  if (term === '') return timeZones.filter(({ group }) => group.includes(selectedTimeZone));

  const matches = timeZones.filter(({ alternativeName, countryName, mainCities, group }) =>
    foldText([alternativeName, countryName, ...mainCities, ...group].join('\n')).includes(term),
  );
  const [countryMatches, otherMatches] = partition(matches, ({ countryName }) =>
    foldText(countryName).startsWith(term),
  );
  return [...countryMatches, ...otherMatches].slice(0, MAX_RESULT_COUNT);
}

export function TimeZoneSheet({ timeZone, isVisible, onSelect, onClose }) {
  const [query, setQuery] = useState('');
  const options = searchTimeZones(query, timeZone).map((zone) => ({
    value: zone.group.includes(timeZone) ? timeZone : zone.name,
    title: zone.alternativeName,
    subtitle: `${zone.countryName}: ${zone.mainCities.join(', ')}`,
  }));

  function selectTimeZone(selectedTimeZone) {
    onClose();
    onSelect(selectedTimeZone);
  }

  return (
    <Sheet
      title="The venue’s time zone"
      isVisible={isVisible}
      onClose={onClose}
      onDismissed={() => setQuery('')}
    >
      <SearchField
        label="Search countries and large cities"
        value={query}
        onChangeText={setQuery}
      />
      {options.length > 0 ? (
        <OptionList options={options} value={timeZone} onSelect={selectTimeZone} />
      ) : (
        <Text color="textMuted" align="center">
          Type the venue’s country to see its time zones.
        </Text>
      )}
    </Sheet>
  );
}
