import { radii } from '../../styles/layout';
import { Card } from '../common/Card';
import { Skeleton, SkeletonGroup } from '../common/Skeleton';
import { Column, Row } from '../common/Stack';

const POST_COUNT = 4;

export function PostSkeleton() {
  return (
    <SkeletonGroup>
      {Array.from({ length: POST_COUNT }, (_, index) => (
        <Card key={index}>
          <Column gap="md">
            <Row gap="md">
              <Skeleton width={40} height={40} radius={radii.pill} />
              <Skeleton width="40%" />
            </Row>
            <Skeleton />
            <Skeleton width="80%" />
            <Skeleton width="25%" />
          </Column>
        </Card>
      ))}
    </SkeletonGroup>
  );
}
