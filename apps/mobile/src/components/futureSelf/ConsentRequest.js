import { CONTEXT_ENTRY_COUNT } from '@daystone/domain/futureSelf';
import { useNavigation } from '@react-navigation/native';
import { Button } from '../common/Button';
import { DescriptionRow } from '../common/DescriptionRow';
import { ListCard } from '../common/ListCard';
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
        <DescriptionRow
          icon="document-text-outline"
          title="What is shared"
          text={`Your messages, identity answers, habits and streaks, chapter intention and last ${CONTEXT_ENTRY_COUNT} journal entries.`}
        />
        <DescriptionRow
          icon="sparkles-outline"
          title="Who receives it"
          text={`The AI service that writes the replies: ${providerName}. We don’t add your name or contact details.`}
        />
        {isSearchEnabled && (
          <DescriptionRow
            icon="globe-outline"
            title="Web searches"
            text="Search engines see what it looks up. It’s told to omit personal details."
          />
        )}
        <DescriptionRow
          icon="lock-closed-outline"
          title="Private to you"
          text="No member can read it. Our team sees a reply only if you report it."
        />
      </ListCard>
    </Screen>
  );
}
