import { listCategories } from '@daystone/domain/partnerMap';
import { buildReorderChanges } from '@daystone/domain/partnerMapChanges';
import { Button } from '../../components/common/Button';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SortableList } from '../../components/common/SortableList';
import { Text } from '../../components/common/Text';
import { formatItemCount } from '../../components/partnerMap/mapText';
import { NodeMarker } from '../../components/partnerMap/NodeMarker';
import { useAccount } from '../../hooks/useAccount';
import { useMapTree } from '../../hooks/useMapTree';

/** Orders the categories under `route.params.parentId`, or the top-level ones without it. */
export function ReorderCategoriesScreen({ navigation, route }) {
  const account = useAccount();
  const categories = listCategories(useMapTree()).filter(
    ({ parent }) => parent?.id === route.params.parentId,
  );

  return (
    <Screen
      header={<ScreenHeader title="Reorder categories" isModal />}
      footer={<Button label="Done" onPress={navigation.goBack} />}
      isScrollable={false}
    >
      <SortableList
        items={categories}
        getLabel={({ name }) => name}
        renderItem={(category) => (
          <ListRow
            title={category.name}
            subtitle={formatItemCount(category)}
            leading={<NodeMarker node={category} />}
          />
        )}
        onReorder={(orderedCategories) =>
          account.commitMutation(buildReorderChanges(orderedCategories))
        }
        header={
          <Text variant="small" color="textMuted">
            Drag to set their order in the outline. On the map, they stay where you put them.
          </Text>
        }
      />
    </Screen>
  );
}
