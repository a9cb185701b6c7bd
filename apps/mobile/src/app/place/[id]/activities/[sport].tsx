import type { ReactNode } from 'react';
import { DetailRoute } from '@/components/detail/DetailRoute';
import { SportScreen } from '@/features/activities/SportScreen';

export default function SportRoute(): ReactNode {
  return <DetailRoute>{(place) => <SportScreen place={place} />}</DetailRoute>;
}
