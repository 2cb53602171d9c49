import { formatCount } from '../../utils/formatNumbers';
import { OptionList } from '../common/OptionList';
import { QueryFallback } from '../common/QueryFallback';
import { Sheet } from '../common/Sheet';
import { TextButton } from '../common/TextButton';
import { joinDetails } from '../meetups/meetupDisplay';

const ALL_POCKETS_OPTION = { value: null, title: 'All Pockets' };

function buildOption({ id, name, city, memberCount }) {
  return {
    value: id,
    title: name,
    subtitle: joinDetails(city, formatCount(memberCount, 'member')),
  };
}

/** Selects the id of a Pocket of `pagedQuery`, or with `hasAllOption` also null. */
export function PocketPickerSheet({
  pagedQuery: { query, items, loadNextPage },
  pocketId,
  hasAllOption = false,
  isVisible,
  onSelect,
  onClose,
}) {
  const leadingOptions = hasAllOption ? [ALL_POCKETS_OPTION] : [];

  function selectPocket(selectedId) {
    onClose();
    onSelect(selectedId);
  }

  return (
    <Sheet title="Which Pocket?" isVisible={isVisible} onClose={onClose}>
      {items ? (
        <OptionList
          options={[...leadingOptions, ...items.map(buildOption)]}
          value={pocketId}
          onSelect={selectPocket}
        />
      ) : (
        <QueryFallback query={query} />
      )}
      {query.hasNextPage && (
        <TextButton label="Show more" isDisabled={query.isFetching} onPress={loadNextPage} />
      )}
    </Sheet>
  );
}
