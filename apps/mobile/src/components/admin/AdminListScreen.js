import { useIsOnline } from '../../hooks/useIsOnline';
import { CachedDataBanner } from '../common/CachedDataBanner';
import { FloatingButton } from '../common/FloatingButton';
import { PagedList } from '../common/PagedList';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';

/** A PagedList with an add button. `filter` is a control that stays above the list. */
export function AdminListScreen({ title, filter, addLabel, onAdd, ...listProps }) {
  const isOnline = useIsOnline();
  const header = (
    <>
      <ScreenHeader title={title} />
      <CachedDataBanner />
      {filter}
    </>
  );

  return (
    <Screen
      header={header}
      floatingButton={<FloatingButton label={addLabel} isDisabled={!isOnline} onPress={onAdd} />}
      isScrollable={false}
    >
      <PagedList {...listProps} />
    </Screen>
  );
}
