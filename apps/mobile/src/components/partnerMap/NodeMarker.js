import { isCategory } from '@daystone/domain/partnerMap';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../styles/layout';
import { useTheme } from '../../styles/theme';

/** A dot in the colour of the node's branch: filled for a category, hollow for a circle. */
export function NodeMarker({ node }) {
  const color = useTheme().colors.avatars[node.colorIndex];
  return (
    <View
      style={[
        styles.marker,
        { borderColor: color },
        isCategory(node) && { backgroundColor: color },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  marker: { width: 14, height: 14, borderWidth: 2, borderRadius: radii.pill },
});
