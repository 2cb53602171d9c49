import { NEARBY_RADIUS_KM } from '@daystone/domain/pockets';
import { useState } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePocket, usePockets } from '../../hooks/usePockets';
import { Chip, ChipGroup } from '../common/Chip';
import { OptionList } from '../common/OptionList';
import { Sheet } from '../common/Sheet';
import { PocketPickerSheet } from '../pockets/PocketPickerSheet';

function formatRadius(radiusKm) {
  return radiusKm ? `Within ${radiusKm} km` : 'Any distance';
}

const RADIUS_OPTIONS = [10, 25, NEARBY_RADIUS_KM, 100, null].map((value) => ({
  value,
  title: formatRadius(value),
}));

/** A joined Pocket can be far away, where a distance limit would hide all its meetups. */
export function getDefaultRadiusKm(pocketId) {
  return pocketId ? null : NEARBY_RADIUS_KM;
}

/** A null `pocketId` or `radiusKm` does not filter. `onChange` receives the changed ones. */
export function MeetupFilters({ origin, pocketId, radiusKm, onChange }) {
  const isOnline = useIsOnline();
  const [visibleSheet, setVisibleSheet] = useState(null);
  const pocketsQuery = usePockets(origin);
  const pocket = usePocket(pocketId).data;
  const pocketLabel = pocketId ? (pocket?.name ?? 'One Pocket') : 'All Pockets';
  const closeSheet = () => setVisibleSheet(null);

  function selectRadius(selectedRadiusKm) {
    closeSheet();
    onChange({ radiusKm: selectedRadiusKm });
  }

  function selectPocket(selectedId) {
    onChange({ pocketId: selectedId, radiusKm: getDefaultRadiusKm(selectedId) });
  }

  return (
    <ChipGroup>
      <Chip
        label={formatRadius(radiusKm)}
        accessibilityLabel={`Distance: ${formatRadius(radiusKm)}`}
        icon="options-outline"
        isDisabled={!isOnline || !origin}
        onPress={() => setVisibleSheet('radius')}
      />
      <Chip
        label={pocketLabel}
        accessibilityLabel={`Pocket: ${pocketLabel}`}
        icon="people-outline"
        isDisabled={!isOnline}
        onPress={() => setVisibleSheet('pocket')}
      />
      <Sheet
        title="How far will you go?"
        isVisible={visibleSheet === 'radius'}
        onClose={closeSheet}
      >
        <OptionList options={RADIUS_OPTIONS} value={radiusKm} onSelect={selectRadius} />
      </Sheet>
      <PocketPickerSheet
        pagedQuery={pocketsQuery}
        pocketId={pocketId}
        hasAllOption
        isVisible={visibleSheet === 'pocket'}
        onSelect={selectPocket}
        onClose={closeSheet}
      />
    </ChipGroup>
  );
}
