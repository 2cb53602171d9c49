import { AdminListScreen } from '../../components/admin/AdminListScreen';
import { EmptyState } from '../../components/common/EmptyState';
import { Icon } from '../../components/common/Icon';
import { PocketCard } from '../../components/pockets/PocketCard';
import { useAdminPockets } from '../../hooks/useAdmin';

export function AdminPocketsScreen({ navigation }) {
  function renderPocket({ item: pocket }) {
    return (
      <PocketCard
        pocket={pocket}
        locationText={`${pocket.radiusKm} km around ${pocket.city}`}
        trailing={<Icon name="chevron-forward" color="textMuted" size={18} />}
        onPress={() => navigation.navigate('PocketEditor', { pocket })}
      />
    );
  }

  return (
    <AdminListScreen
      title="All Pockets"
      addLabel="New Pocket"
      onAdd={() => navigation.navigate('PocketEditor')}
      pagedQuery={useAdminPockets()}
      renderItem={renderPocket}
      emptyState={
        <EmptyState
          icon="people-outline"
          title="No Pockets yet"
          message="Start one in a town where members live. Every meet-up belongs to a Pocket."
        />
      }
    />
  );
}
