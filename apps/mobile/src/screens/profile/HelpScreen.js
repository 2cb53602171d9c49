import { Fragment } from 'react';
import { ListCard } from '../../components/common/ListCard';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SectionHeader } from '../../components/common/SectionHeader';
import { ContactCard } from '../../components/profile/ContactCard';
import { HelpEntry } from '../../components/profile/HelpEntry';
import { HELP_TOPICS } from '../../components/profile/helpTopics';

export function HelpScreen() {
  return (
    <Screen header={<ScreenHeader title="Help and contact" />}>
      <ContactCard />
      {HELP_TOPICS.map(({ title, entries }) => (
        <Fragment key={title}>
          <SectionHeader title={title} />
          <ListCard>
            {entries.map((entry) => (
              <HelpEntry key={entry.question} {...entry} />
            ))}
          </ListCard>
        </Fragment>
      ))}
    </Screen>
  );
}
