import { ArchiveScreen } from '@/components/planner/ArchiveScreen';

export default function ArchiveRoute() {
  return <ArchiveScreen />;
}
