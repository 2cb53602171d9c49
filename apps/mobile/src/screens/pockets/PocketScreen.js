import { useNavigation } from '@react-navigation/native';
import { DetailScreen, getExistingResource } from '../../components/common/DetailScreen';
import { FloatingButton } from '../../components/common/FloatingButton';
import { CachedDataBanner } from '../../components/common/CachedDataBanner';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { TextButton } from '../../components/common/TextButton';
import { PostFeed } from '../../components/community/PostFeed';
import { JoinButton } from '../../components/pockets/JoinButton';
import { PocketSummary } from '../../components/pockets/PocketSummary';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMembershipMutation, usePocket } from '../../hooks/usePockets';
import { useServices } from '../../hooks/useServices';

const NOT_FOUND_STATE = {
  icon: 'people-outline',
  title: 'This Pocket has closed',
  message: 'Have a look at the others near you.',
};

function LeaveButton({ pocket }) {
  const isOnline = useIsOnline();
  const { dialogs } = useServices();
  const { mutate: setIsMember, isPending } = useMembershipMutation(pocket.id);

  async function confirmLeave() {
    const isConfirmed = await dialogs.confirm({
      title: `Leave ${pocket.name}?`,
      message:
        'You’ll stop seeing its feed. Your posts and meet-up places stay, and you can rejoin at any time.',
      confirmLabel: 'Leave Pocket',
      isDestructive: true,
    });
    if (isConfirmed) setIsMember(false);
  }

  return <TextButton label="Leave" isDisabled={!isOnline || isPending} onPress={confirmLeave} />;
}

function JoinedPocket({ pocket }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const header = (
    <>
      <ScreenHeader title="Pocket" action={<LeaveButton pocket={pocket} />} />
      <CachedDataBanner />
    </>
  );
  const postButton = (
    <FloatingButton
      label="Post"
      icon="create-outline"
      isDisabled={!isOnline}
      onPress={() =>
        navigation.navigate('ComposePost', { pocketId: pocket.id, pocketName: pocket.name })
      }
    />
  );

  return (
    <Screen header={header} floatingButton={postButton} isScrollable={false}>
      <PostFeed
        pocketId={pocket.id}
        pocketName={pocket.name}
        header={<PocketSummary pocket={pocket} />}
      />
    </Screen>
  );
}

export function PocketScreen({ route }) {
  const query = usePocket(route.params.pocketId);
  const pocket = getExistingResource(query);
  if (pocket?.isMember) return <JoinedPocket pocket={pocket} />;

  return (
    <DetailScreen
      title="Pocket"
      query={query}
      footer={pocket && <JoinButton pocket={pocket} label="Join this Pocket" />}
      notFoundState={NOT_FOUND_STATE}
    >
      <PocketSummary pocket={pocket} />
    </DetailScreen>
  );
}
