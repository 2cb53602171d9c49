import {
  NEARBY_RADIUS_KM,
  POCKET_NAME_LIMIT,
  POCKET_RADIUS_RANGE_KM,
} from '@daystone/domain/pockets';
import { pick } from 'es-toolkit';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { deletePocket, savePocket } from '../../api/pockets';
import { EditorScreen } from '../../components/admin/EditorScreen';
import { FormChips, FormSection, FormTextField } from '../../components/admin/FormFields';
import { CitySearch } from '../../components/cities/CitySearch';
import { FieldError } from '../../components/common/FieldError';
import { ListRow } from '../../components/common/ListRow';
import { Sheet } from '../../components/common/Sheet';
import { Column } from '../../components/common/Stack';
import { Text } from '../../components/common/Text';
import { LandscapeHero } from '../../components/meetups/LandscapeHero';
import { formatCount } from '../../utils/formatNumbers';

const RADII_KM = [5, 10, 25, POCKET_RADIUS_RANGE_KM.max];
const NEW_POCKET_VALUES = { name: '', centre: null, radiusKm: 25 };

function buildValues(pocket) {
  return { ...pick(pocket, ['name', 'radiusKm']), centre: pick(pocket, ['city', 'lat', 'lng']) };
}

function saveValues(api, pocketId, { centre, ...values }) {
  return savePocket(api, pocketId, { ...values, ...centre });
}

function buildRemoval({ id, name, memberCount }) {
  return {
    label: 'Remove Pocket',
    icon: 'trash-outline',
    confirmation: {
      title: `Remove ${name}?`,
      message: `It has ${formatCount(memberCount, 'member')}. Its posts and photos are deleted for good, and its upcoming meet-ups are cancelled.`,
      confirmLabel: 'Remove',
    },
    sendRequest: (api) => deletePocket(api, id),
  };
}

function PocketPreview({ pocketId = '' }) {
  const { name, centre } = useWatch();
  return (
    <LandscapeHero
      seed={pocketId}
      overline={centre?.city ?? 'Somewhere new'}
      title={name.trim() || 'A new Pocket'}
      isCompact
    />
  );
}

/** The search has its own sheet, because in the form the keyboard would cover its results. */
function CentreField() {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const {
    field: { value: centre, onChange },
    fieldState: { error },
  } = useController({ name: 'centre', rules: { required: 'Choose the town at its centre.' } });

  function selectCity({ name, lat, lng }) {
    setIsSheetVisible(false);
    onChange({ city: name, lat, lng });
  }

  return (
    <Column>
      <ListRow
        icon="location-outline"
        title={centre?.city ?? 'Town or city'}
        subtitle={centre ? `${centre.lat}, ${centre.lng}` : 'Choose one'}
        onPress={() => setIsSheetVisible(true)}
      />
      <FieldError message={error?.message} />
      <Sheet
        title="The Pocket’s centre"
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        <CitySearch label="Search for its town or city" autoFocus onSelect={selectCity} />
      </Sheet>
    </Column>
  );
}

export function PocketEditorScreen({ route }) {
  const pocket = route.params?.pocket;
  return (
    <EditorScreen
      noun="Pocket"
      resourceId={pocket?.id}
      defaultValues={pocket ? buildValues(pocket) : NEW_POCKET_VALUES}
      save={saveValues}
      removal={pocket && buildRemoval(pocket)}
    >
      <PocketPreview pocketId={pocket?.id} />
      <FormSection title="The group">
        <FormTextField
          name="name"
          label="Name"
          placeholder="What members will call it"
          limit={POCKET_NAME_LIMIT}
          requiredMessage="Give it a name."
          autoCapitalize="words"
        />
      </FormSection>
      <FormSection title="Its centre">
        <CentreField />
        <FormChips
          name="radiusKm"
          label="Area it serves"
          values={RADII_KM}
          formatValue={(radiusKm) => `${radiusKm} km`}
        />
        <Text variant="caption" color="textMuted">
          Anyone within {NEARBY_RADIUS_KM} km of the centre can find it.
        </Text>
      </FormSection>
    </EditorScreen>
  );
}
