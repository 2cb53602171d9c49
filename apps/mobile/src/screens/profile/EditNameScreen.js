import { normalizeLine } from '@daystone/domain/text';
import { useState } from 'react';
import { NameField, useNameValidation } from '../../components/profile/NameField';
import { ProfileEditor } from '../../components/profile/ProfileEditor';
import { useAccountState } from '../../hooks/useAccount';
import { selectUser } from '../../store/selectors';

export function EditNameScreen() {
  const user = useAccountState(selectUser);
  const [displayName, setDisplayName] = useState(user.displayName);
  const { errorMessage, validateText } = useNameValidation(displayName);

  return (
    <ProfileEditor
      title="Name"
      fields={{ displayName }}
      hasChanges={normalizeLine(displayName) !== user.displayName}
      validateFields={validateText}
    >
      <NameField
        value={displayName}
        error={errorMessage}
        onChangeText={setDisplayName}
        autoFocus
        returnKeyType="done"
      />
    </ProfileEditor>
  );
}
