import { CONTEXT_ENTRY_COUNT } from '@daystone/domain/futureSelf';
import { useNavigation } from '@react-navigation/native';
import { Button } from '../common/Button';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { Screen } from '../common/Screen';
import { Row } from '../common/Stack';
import { TextButton } from '../common/TextButton';
import { FutureSelfHero } from './FutureSelfHero';

export function ConsentRequest({ header, status: { providerName, isSearchEnabled }, onAgree }) {
  const navigation = useNavigation();
  const footer = (
    <>
      <Button label="Agree and continue" onPress={onAgree} />
      <Row justify="space-evenly" isWrapping>
        <TextButton label="Not now" color="textMuted" isCompact onPress={navigation.goBack} />
        <TextButton
          label="Privacy"
          color="textMuted"
          isCompact
          onPress={() => navigation.navigate('Privacy')}
        />
      </Row>
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <FutureSelfHero
        overline="Before you start"
        title="He needs to know your story"
        message="Future Self is an AI. Nothing is shared until you agree, and you can stop at any time."
      />
      <ListCard>
        <ListRow
          icon="document-text-outline"
          title="What is shared"
          subtitle={`Your messages, identity answers, habits and streaks, chapter intention and last ${CONTEXT_ENTRY_COUNT} journal entries.`}
        />
        <ListRow
          icon="sparkles-outline"
          title="Who receives it"
          subtitle={`The AI service that writes the replies: ${providerName}. We don’t add your name or e-mail address.`}
        />
        {isSearchEnabled && (
          <ListRow
            icon="globe-outline"
            title="Web searches"
            subtitle="The AI may send search words to public search engines. It’s told to leave out personal details."
          />
        )}
        <ListRow
          icon="lock-closed-outline"
          title="Private to you"
          subtitle="No member can read it. Our team sees a reply only if you report it."
        />
      </ListCard>
    </Screen>
  );
}
