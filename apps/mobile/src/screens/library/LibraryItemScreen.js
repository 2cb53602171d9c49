import { getSiteName, isHttpsUrl } from '@daystone/domain/library';
import { capitalize } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/common/Badge';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { DetailScreen, getExistingResource } from '../../components/common/DetailScreen';
import { Column, Row } from '../../components/common/Stack';
import { Text } from '../../components/common/Text';
import { LibraryCover } from '../../components/library/LibraryCover';
import { formatAuthors, formatItemCaption } from '../../components/library/libraryDisplay';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLibraryItem } from '../../hooks/useLibrary';
import { useOpenWebPage } from '../../hooks/useOpenWebPage';
import { spacing } from '../../styles/layout';

const COVER_WIDTH = 180;
const NOT_FOUND_STATE = {
  icon: 'library-outline',
  title: 'No longer in the Library',
  message: 'There’s plenty more on the shelves.',
};

function LockedCard() {
  return (
    <Card variant="hero">
      <Text variant="overline" color="accent">
        Part of Premium
      </Text>
      <Text role="heading" variant="heading" color="onHero">
        Open every shelf
      </Text>
      <Text color="onHeroMuted">
        Premium gives you our notes on this one, where to find it, and the rest of the Library.
      </Text>
    </Card>
  );
}

function DescriptionCard({ item }) {
  return (
    <Card>
      <Text role="heading" variant="overline" color="accentText">
        Why it’s here
      </Text>
      <Text>{item.description}</Text>
      <Row isWrapping style={styles.badges}>
        <Badge label={capitalize(item.topic)} />
        <Badge label={formatItemCaption(item)} isMuted />
        {item.isbn && <Badge label={`ISBN ${item.isbn}`} isMuted />}
      </Row>
    </Card>
  );
}

function ItemDetails({ item }) {
  return (
    <>
      <Column gap="base" align="center" style={styles.summary}>
        <LibraryCover item={item} fixedWidth={COVER_WIDTH} />
        <Column gap="xs">
          <Text role="heading" variant="title" align="center">
            {item.title}
          </Text>
          <Text color="textMuted" align="center">
            {formatAuthors(item)}
          </Text>
        </Column>
      </Column>
      {item.isLocked ? <LockedCard /> : <DescriptionCard item={item} />}
    </>
  );
}

function LinkButton({ url }) {
  const isOnline = useIsOnline();
  const openWebPage = useOpenWebPage();
  return (
    <Button
      label={`Open ${getSiteName(url)}`}
      icon="open-outline"
      isDisabled={!isOnline}
      onPress={() => openWebPage(url)}
    />
  );
}

export function LibraryItemScreen({ navigation, route }) {
  const query = useLibraryItem(route.params.itemId);
  const item = getExistingResource(query);

  function renderFooter({ isLocked, externalUrl }) {
    if (isLocked)
      return (
        <Button
          label="See Premium"
          icon="lock-open-outline"
          onPress={() => navigation.navigate('Upgrade')}
        />
      );
    return externalUrl && isHttpsUrl(externalUrl) ? <LinkButton url={externalUrl} /> : null;
  }

  return (
    <DetailScreen
      title="Library"
      query={query}
      footer={item && renderFooter(item)}
      notFoundState={NOT_FOUND_STATE}
    >
      <ItemDetails item={item} />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  badges: { marginTop: spacing.xs },
  summary: { paddingVertical: spacing.sm },
});
