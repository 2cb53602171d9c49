import { IKIGAI_FIELDS, listEmptyIkigaiFields } from '@daystone/domain/identity';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useAccountState } from '../../hooks/useAccount';
import { selectIdentity } from '../../store/identity';
import { spacing } from '../../styles/layout';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';
import { IkigaiAnswers } from './IkigaiAnswers';
import { IKIGAI_CONTENT } from './ikigaiContent';
import { IkigaiDiagram } from './IkigaiDiagram';

const DIAGRAM_SIZE = 252;

function IkigaiIntroduction({ onStart }) {
  return (
    <Column gap="sm">
      <Text>Your reason to get up in the morning sits where these four circles meet.</Text>
      <Text variant="small" color="textMuted">
        For example: “{IKIGAI_CONTENT.centre.example}”
      </Text>
      <Button label="Find your Ikigai" variant="muted" isCompact onPress={onStart} />
    </Column>
  );
}

export function IkigaiCard() {
  const navigation = useNavigation();
  const { ikigai } = useAccountState(selectIdentity);
  const isEmpty = listEmptyIkigaiFields(ikigai).length === IKIGAI_FIELDS.length;
  const centre = ikigai.centre.trim();
  const openEditor = (field) => navigation.navigate('IkigaiEditor', { field });

  return (
    <Card style={styles.card}>
      <IkigaiDiagram ikigai={ikigai} size={DIAGRAM_SIZE} onSelect={openEditor} />
      {isEmpty ? (
        <IkigaiIntroduction onStart={openEditor} />
      ) : (
        <>
          {centre ? (
            <Text variant="prose" align="center">
              {centre}
            </Text>
          ) : (
            <Button label="Continue your Ikigai" variant="muted" isCompact onPress={openEditor} />
          )}
          <Divider />
          <IkigaiAnswers ikigai={ikigai} onSelect={openEditor} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
