import { HeroSkeleton, ListSkeleton } from '@/components';

export function NewsSkeleton() {
  return (
    <HeroSkeleton>
      <ListSkeleton rowCount={2} />
    </HeroSkeleton>
  );
}
