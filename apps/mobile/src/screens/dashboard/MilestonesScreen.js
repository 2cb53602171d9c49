import { Fragment } from 'react';
import { Card } from '../../components/common/Card';
import { ListCard } from '../../components/common/ListCard';
import { Logo } from '../../components/common/Logo';
import { ProgressBar } from '../../components/common/ProgressBar';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SectionHeader } from '../../components/common/SectionHeader';
import { Column, Row } from '../../components/common/Stack';
import { Text } from '../../components/common/Text';
import { MilestoneRow } from '../../components/milestones/MilestoneRow';
import { useMilestones } from '../../hooks/useMilestones';

const SECTIONS = [
  { title: 'Consistency', kinds: ['streak', 'perfectWeek'] },
  { title: 'Levels', kinds: ['level'] },
  { title: 'Chapters', kinds: ['chapters'] },
];

export function MilestonesScreen() {
  const milestones = useMilestones();
  const reachedCount = milestones.filter(({ isReached }) => isReached).length;

  return (
    <Screen header={<ScreenHeader title="Milestones" />}>
      <Card variant="hero">
        <Row gap="base">
          <Column gap="xs" isFlexible>
            <Text variant="title" color="onHero">
              {reachedCount} of {milestones.length} reached
            </Text>
            <Text variant="small" color="onHeroMuted">
              They come from the days you put in.
            </Text>
          </Column>
          <Logo size={56} color="onHero" />
        </Row>
        <ProgressBar
          label="Milestones reached"
          fraction={reachedCount / milestones.length}
          isOnHero
        />
      </Card>
      {SECTIONS.map(({ title, kinds }) => (
        <Fragment key={title}>
          <SectionHeader title={title} />
          <ListCard>
            {milestones
              .filter(({ kind }) => kinds.includes(kind))
              .map((milestone) => (
                <MilestoneRow key={milestone.id} milestone={milestone} />
              ))}
          </ListCard>
        </Fragment>
      ))}
    </Screen>
  );
}
