import { SkeletonBlock, SkeletonGroup } from '@/components';

export function ParishSkeleton() {
  return (
    <SkeletonGroup>
      <SkeletonBlock height={190} />
      <SkeletonBlock width="70%" height={28} />
      <SkeletonBlock height={100} />
      <SkeletonBlock height={220} />
    </SkeletonGroup>
  );
}
