import { useAccountState } from '../../hooks/useAccount';
import { selectIsEntryBody } from '../../store/journalDrafts';
import { Button } from '../common/Button';
import { EditorNotice } from './EditorNotice';

/** Renders when the entry differs from the saved `draft`, which only another phone can cause. */
export function NewerVersionNotice({ draft, onReload }) {
  if (useAccountState((state) => selectIsEntryBody(state, draft))) return null;
  return (
    <EditorNotice
      icon="phone-portrait-outline"
      title="Changed on another phone"
      message="Write on here, and both are kept."
    >
      <Button isCompact variant="muted" label="Show the newer version" onPress={onReload} />
    </EditorNotice>
  );
}
