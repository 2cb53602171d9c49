import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/layout';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

export function SearchField({ label, value, onChangeText, ...fieldProps }) {
  const clearButton = (
    <IconButton
      label="Clear search"
      icon="close-circle"
      color="textMuted"
      onPress={() => onChangeText('')}
      style={styles.clearButton}
    />
  );
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      icon="search-outline"
      value={value}
      onChangeText={onChangeText}
      autoCorrect={false}
      returnKeyType="search"
      trailing={value !== '' && clearButton}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  clearButton: { marginRight: -spacing.md },
});
