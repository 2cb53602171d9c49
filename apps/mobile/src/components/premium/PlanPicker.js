import { radii } from '../../styles/layout';
import { Card } from '../common/Card';
import { Skeleton, SkeletonGroup } from '../common/Skeleton';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';
import { TextButton } from '../common/TextButton';
import { PlanOption } from './PlanOption';

function PlansFallback({ query }) {
  if (query.isFetching || (query.isPending && !query.isPaused)) {
    return (
      <SkeletonGroup>
        <Skeleton height={64} radius={radii.card} />
        <Skeleton height={58} radius={radii.card} />
      </SkeletonGroup>
    );
  }
  return (
    <Card>
      <Text variant="small" color="textMuted" align="center">
        {query.isPaused
          ? 'Prices will appear as soon as you’re connected.'
          : 'The store didn’t send its prices.'}
      </Text>
      {!query.isPaused && <TextButton label="Retry" icon="refresh" onPress={query.refetch} />}
    </Card>
  );
}

/** `query` is a usePlansQuery result. */
export function PlanPicker({ query, selectedProductId, isDisabled, onSelect }) {
  if (!query.data) return <PlansFallback query={query} />;
  return (
    <Column gap="md" role="radiogroup" aria-label="Plan">
      {query.data.map((plan) => (
        <PlanOption
          key={plan.productId}
          plan={plan}
          isSelected={plan.productId === selectedProductId}
          isDisabled={isDisabled}
          onPress={() => onSelect(plan.productId)}
        />
      ))}
    </Column>
  );
}
