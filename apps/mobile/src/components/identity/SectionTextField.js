import { getSectionTextLimit } from '@daystone/domain/identity';
import { sanitizeText, validateText } from '@daystone/domain/text';
import { StyleSheet } from 'react-native';
import { useAccount, useAccountState } from '../../hooks/useAccount';
import { useAutosavedText } from '../../hooks/useAutosavedText';
import { getSectionDraftName, saveSection, selectSectionValue } from '../../store/identity';
import { AutosavedField } from './AutosavedField';

/** Edits the why or one Ikigai field. Give it a `key` if `section` can change. */
export function SectionTextField({ section, isCompact = false, ...fieldProps }) {
  const account = useAccount();
  const limit = getSectionTextLimit(section);
  const autosave = useAutosavedText({
    savedText: useAccountState((state) => selectSectionValue(state, section) ?? ''),
    draftName: getSectionDraftName(section),
    normalize: sanitizeText,
    isValid: (text) => validateText(text, limit) === null,
    save: (value) => saveSection(account, { section, value }, { isAutosave: true }),
  });

  return (
    <AutosavedField
      autosave={autosave}
      limit={limit}
      isProse
      isLabelHidden
      inputStyle={[styles.input, isCompact && styles.compactInput]}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  // Long text scrolls inside the field, so that the counter and the error stay in view.
  input: { maxHeight: 214 },
  compactInput: { minHeight: 80 },
});
