import { StyleSheet } from 'react-native';
import { AdminListScreen } from '../../components/admin/AdminListScreen';
import { Badge } from '../../components/common/Badge';
import { EmptyState } from '../../components/common/EmptyState';
import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { SearchField } from '../../components/common/SearchField';
import { LibraryCover } from '../../components/library/LibraryCover';
import { formatAuthors } from '../../components/library/libraryDisplay';
import { useAdminLibraryItems } from '../../hooks/useAdmin';
import { useLibrarySearch } from '../../hooks/useLibrarySearch';
import { spacing } from '../../styles/layout';

const THUMBNAIL_WIDTH = 48;

export function AdminLibraryScreen({ navigation }) {
  const { search, fieldProps } = useLibrarySearch();
  const pagedQuery = useAdminLibraryItems(search);

  function renderItem({ item }) {
    const accessText = item.premium ? 'Premium' : 'Free';
    return (
      <ListCard style={styles.card}>
        <ListRow
          leading={<LibraryCover item={item} fixedWidth={THUMBNAIL_WIDTH} />}
          label={`${item.title}, ${formatAuthors(item)}, ${accessText}`}
          title={item.title}
          subtitle={formatAuthors(item)}
          trailing={<Badge label={accessText} isMuted={!item.premium} />}
          onPress={() => navigation.navigate('LibraryItemEditor', { item })}
        />
      </ListCard>
    );
  }

  return (
    <AdminListScreen
      title="Library items"
      filter={<SearchField {...fieldProps} />}
      addLabel="New item"
      onAdd={() => navigation.navigate('LibraryItemEditor')}
      pagedQuery={pagedQuery}
      renderItem={renderItem}
      emptyState={
        <EmptyState
          icon="library-outline"
          title={search ? 'Not in the Library yet' : 'The Library is empty'}
          message="Add a book, article, podcast or video with New item."
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.md },
});
