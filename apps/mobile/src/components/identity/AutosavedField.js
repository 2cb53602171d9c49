import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/layout';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { TextField } from '../common/TextField';
import { DraftNotice } from './DraftNotice';

const STATUS_LABELS = {
  pristine: 'Saves as you type',
  saving: 'Saving…',
  saved: 'Saved',
  unsaved: 'Not saved',
};

/** A TextField for the `autosave` state of useAutosavedText. `action` sits beside the status. */
export function AutosavedField({ autosave, action, ...fieldProps }) {
  const { text, canSave, changeText, retrySave, discardDraft } = autosave;
  const status = fieldProps.error ? 'unsaved' : autosave.status;

  return (
    <Column gap="xs">
      <TextField value={text} onChangeText={changeText} {...fieldProps} />
      <Row isWrapping>
        {action}
        <Row gap="xs" style={styles.status}>
          {status === 'saved' && <Icon name="checkmark-circle" color="success" size={15} />}
          <Text variant="caption" color="textMuted">
            {STATUS_LABELS[status]}
          </Text>
        </Row>
      </Row>
      {autosave.status === 'unsaved' && (
        <DraftNotice
          message="This version is kept on this phone only."
          onSave={canSave ? retrySave : undefined}
          onDiscard={discardDraft}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  status: { minHeight: spacing.xl, marginLeft: 'auto', paddingRight: spacing.xs },
});
