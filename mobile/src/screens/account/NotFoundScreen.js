import { router } from 'expo-router';
import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import Interlude from '@/components/Interlude';

export default function NotFoundScreen() {
  return (
    <Interlude>
      <EmptyState icon="compass-outline" title="There is nothing at this address">
        <Button title="Go to the start" onPress={() => router.replace('/')} />
      </EmptyState>
    </Interlude>
  );
}
