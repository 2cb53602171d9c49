import { Fragment } from 'react';
import { radii } from '../../styles/layout';
import { Skeleton, SkeletonGroup } from '../common/Skeleton';
import { Row } from '../common/Stack';

export function ConversationSkeleton({ exchangeCount = 2, style }) {
  return (
    <SkeletonGroup style={style}>
      {Array.from({ length: exchangeCount }, (_, index) => (
        <Fragment key={index}>
          <Row justify="flex-end">
            <Skeleton width="62%" height={46} radius={radii.card} />
          </Row>
          <Skeleton width="90%" height={112} radius={radii.card} />
        </Fragment>
      ))}
    </SkeletonGroup>
  );
}
