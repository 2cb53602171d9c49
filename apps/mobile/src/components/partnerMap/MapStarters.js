import { StyleSheet, useWindowDimensions } from 'react-native';
import { useAccount } from '../../hooks/useAccount';
import { useSubmit } from '../../hooks/useSubmit';
import { createStarterMap, saveMapViewport } from '../../store/partnerMap';
import { spacing } from '../../styles/layout';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';
import { MapArtwork } from './MapArtwork';
import { STARTER_MAPS } from './starterMaps';

const ARTWORK_HEIGHT_RATIO = 0.21;

/** The empty state. A new map does not inherit the pan and zoom of a deleted one. */
export function MapStarters({ onStartBlank }) {
  const account = useAccount();
  const { height } = useWindowDimensions();

  const { submit: startFromTemplate } = useSubmit((categories) => {
    saveMapViewport(account, null);
    return createStarterMap(account, categories);
  });

  function startBlank() {
    saveMapViewport(account, null);
    onStartBlank();
  }

  return (
    <Column gap="xl" style={styles.container}>
      <MapArtwork height={height * ARTWORK_HEIGHT_RATIO} />
      <Column gap="sm" style={styles.text}>
        <Text role="heading" variant="title" align="center">
          Map who matters
        </Text>
        <Text color="textMuted" align="center">
          Put yourself at the centre and build outwards. Only you can see it.
        </Text>
      </Column>
      <ListCard>
        {STARTER_MAPS.map(({ categories, ...rowProps }) => (
          <ListRow
            key={rowProps.title}
            {...rowProps}
            onPress={() => startFromTemplate(categories)}
          />
        ))}
        <ListRow
          title="A blank map"
          subtitle="Start with a category of your own"
          icon="add-outline"
          onPress={startBlank}
        />
      </ListCard>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', paddingBottom: spacing.base },
  text: { paddingHorizontal: spacing.lg },
});
