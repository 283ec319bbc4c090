import { useLocalSearchParams } from 'expo-router';

import { DraftGate } from '@/components/review/DraftGate';
import { DraftReview } from '@/components/review/DraftReview';
import { OpenForEditing } from '@/components/review/OpenForEditing';
import { SaveProgress } from '@/components/review/SaveProgress';
import { useSave } from '@/components/review/useSave';

export default function ReviewScreen() {
  const { edit } = useLocalSearchParams();
  const openingId = edit ? String(edit) : undefined;
  const { saving, save } = useSave();

  if (saving) return <SaveProgress saving={saving} />;

  return (
    <DraftGate openingId={openingId}>
      {openingId ? <OpenForEditing documentId={openingId} /> : <DraftReview onSave={save} />}
    </DraftGate>
  );
}
