import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import { HomeAreaPicker } from '../../components/profile/HomeAreaPicker';
import { ProfileEditor } from '../../components/profile/ProfileEditor';
import { useAccountState } from '../../hooks/useAccount';
import { selectUser } from '../../store/selectors';

export function EditHomeAreaScreen() {
  const { city, homeLat, homeLng } = useAccountState(selectUser);
  const savedHomeArea = homeLat === null ? null : { city, homeLat, homeLng };
  const [homeArea, setHomeArea] = useState(savedHomeArea);

  return (
    <ProfileEditor
      title="Home area"
      fields={{ homeArea }}
      hasChanges={!isEqual(homeArea, savedHomeArea)}
    >
      <HomeAreaPicker homeArea={homeArea} onChange={setHomeArea} />
    </ProfileEditor>
  );
}
