import { useState } from 'react';
import { getErrorMessage } from '../../api/errorMessages';
import { Button } from '../../components/common/Button';
import { FieldError } from '../../components/common/FieldError';
import { ListCard } from '../../components/common/ListCard';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SectionHeader } from '../../components/common/SectionHeader';
import { SwitchRow } from '../../components/common/SwitchRow';
import { ScreenLinkRow } from '../../components/profile/ScreenLinkRow';
import { SettingsHero } from '../../components/profile/SettingsHero';
import { StoreBillingRow } from '../../components/profile/StoreBillingRow';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';

const CONFIRMATION = {
  title: 'Delete your account?',
  message: 'This can’t be undone, and it doesn’t cancel a store subscription.',
  confirmLabel: 'Delete for good',
  cancelLabel: 'Keep my account',
  isDestructive: true,
};

export function DeleteAccountScreen() {
  const { dialogs } = useServices();
  const deleteAccount = useSession((session) => session.deleteAccount);
  const [shouldDeletePosts, setShouldDeletePosts] = useState(false);

  const { submit, isSubmitting, error } = useSubmit(async () => {
    if (await dialogs.confirm(CONFIRMATION)) await deleteAccount({ shouldDeletePosts });
  });

  return (
    <Screen
      header={<ScreenHeader title="Delete account" />}
      footer={
        <>
          <FieldError message={error && getErrorMessage(error)} />
          <Button
            label="Delete my account"
            variant="destructive"
            isLoading={isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      <OfflineBanner message="Offline. Connect to delete your account." />
      <SettingsHero
        icon="trash"
        title="This can’t be undone"
        message="Your chapters, habits, journal, photos and everything else you keep here are erased, along with any free Premium you’ve earned."
      />
      <ListCard>
        <SwitchRow
          icon="chatbubbles-outline"
          title="Delete my posts too"
          subtitle={
            shouldDeletePosts
              ? 'Your posts and comments go with the rest of your account.'
              : 'Your posts and comments stay, without your name or photos.'
          }
          value={shouldDeletePosts}
          isDisabled={isSubmitting}
          onChange={setShouldDeletePosts}
        />
      </ListCard>
      <SectionHeader title="Before you go" />
      <ListCard>
        <StoreBillingRow />
        <ScreenLinkRow
          screenName="ExportData"
          icon="download-outline"
          title="Keep a copy"
          subtitle="Export everything you’ve written."
        />
      </ListCard>
    </Screen>
  );
}
