import { isBlank } from '@daystone/domain/text';
import { useNavigation } from '@react-navigation/native';
import { useAccount } from '../../../hooks/useAccount';
import { useToday } from '../../../hooks/useToday';
import { addReflectionToJournal } from '../../../store/chapters';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { EmptyState } from '../../common/EmptyState';
import { Screen } from '../../common/Screen';
import { ScreenHeader } from '../../common/ScreenHeader';
import { Text } from '../../common/Text';

function UnsavedText({ title, text, children }) {
  if (isBlank(text)) return null;
  return (
    <Card>
      <Text variant="overline" color="accentText">
        {title}
      </Text>
      <Text variant="prose" selectable>
        {text}
      </Text>
      {children}
    </Card>
  );
}

/** Tells that another phone closed `chapter` first, and hands back the writing in `draft`. */
export function ClosedElsewhere({ chapter, draft }) {
  const navigation = useNavigation();
  const account = useAccount();
  const date = useToday();

  async function saveReflection() {
    const isSaved = await addReflectionToJournal(account, { reflection: draft.reflection, date });
    if (isSaved) navigation.navigate('JournalEditor', { date });
  }

  return (
    <Screen
      header={<ScreenHeader isModal />}
      footer={<Button label="Done" onPress={navigation.goBack} />}
    >
      <EmptyState
        icon="phone-portrait-outline"
        title={`Chapter ${chapter.number} is already closed`}
        message="That usually means another phone got there first. It keeps the words it was closed with."
      />
      <UnsavedText title="Your reflection on this phone" text={draft.reflection}>
        <Button
          label="Add it to today’s journal"
          variant="muted"
          isCompact
          onPress={saveReflection}
        />
      </UnsavedText>
      <UnsavedText title="Your intention on this phone" text={draft.nextIntention}>
        <Button
          label="Use this intention"
          variant="muted"
          isCompact
          onPress={() => navigation.navigate('IntentionEditor', { intention: draft.nextIntention })}
        />
      </UnsavedText>
    </Screen>
  );
}
