import { StyleSheet } from 'react-native';
import { Card } from '../../components/common/Card';
import { IconButton } from '../../components/common/IconButton';
import { IconTile } from '../../components/common/IconTile';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { Screen } from '../../components/common/Screen';
import { Row } from '../../components/common/Stack';
import { TabHeader } from '../../components/common/TabHeader';
import { Text } from '../../components/common/Text';
import { Touchable } from '../../components/common/Touchable';
import { GuideCard } from '../../components/identity/GuideCard';
import { IdentitySections } from '../../components/identity/IdentitySections';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import { spacing } from '../../styles/layout';

function LinkTile({ title, icon, onPress }) {
  return (
    <Touchable label={title} onPress={onPress} style={styles.tileTarget}>
      <Card style={styles.tile}>
        <IconTile icon={icon} />
        <Text variant="smallStrong" style={styles.tileTitle}>
          {title}
        </Text>
      </Card>
    </Touchable>
  );
}

export function IdentityScreen({ navigation }) {
  return (
    <Screen onRefresh={useSyncRefresh()}>
      <TabHeader title="Identity" subtitle="Who you are becoming">
        <IconButton
          label="History"
          icon="time-outline"
          variant="surface"
          onPress={() => navigation.navigate('IdentityHistory')}
        />
      </TabHeader>
      <OfflineBanner />
      <GuideCard />
      <IdentitySections />
      <Row gap="md" align="stretch">
        <LinkTile
          title="Partner Map"
          icon="git-network-outline"
          onPress={() => navigation.navigate('PartnerMap')}
        />
        <LinkTile
          title="Future Self"
          icon="sparkles-outline"
          onPress={() => navigation.navigate('FutureSelf')}
        />
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tileTarget: { flex: 1 },
  tile: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  tileTitle: { flex: 1 },
});
