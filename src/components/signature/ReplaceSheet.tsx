import { Sheet } from '@/components/ui';
import { MAX_SIGNATURES, type Signature } from '@/model/annotation';

import { SignatureCard } from './SignatureCard';

interface ReplaceSheetProps {
  signatures: Signature[];
  onReplace(id: string): void;
  onClose(): void;
}

export function ReplaceSheet({ signatures, onReplace, onClose }: ReplaceSheetProps) {
  return (
    <Sheet
      title="Replace which signature?"
      subtitle={`You can keep ${MAX_SIGNATURES}. Pages that you have signed stay signed.`}
      onClose={onClose}
    >
      {signatures.map((signature, index) => (
        <SignatureCard
          key={signature.id}
          signature={signature}
          label={`Replace signature ${index + 1}`}
          onPress={() => onReplace(signature.id)}
        />
      ))}
    </Sheet>
  );
}
