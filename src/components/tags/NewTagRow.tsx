import { Row } from '@/components/ui';
import { openPaywall } from '@/hooks/navigation';
import { usePlan } from '@/hooks/usePlan';
import type { Tag } from '@/model/tag';
import { allowsAnotherTag } from '@/rules/plans';

interface NewTagRowProps {
  tags: Tag[];
  plain?: boolean;
  /** Called only if the plan allows another tag. */
  onPress(): void;
}

export function NewTagRow({ tags, plain, onPress }: NewTagRowProps) {
  const needsPro = !allowsAnotherTag(usePlan(), tags);
  return (
    <Row
      icon="add"
      title="New tag"
      plain={plain}
      needsPro={needsPro}
      onPress={needsPro ? () => openPaywall('tags') : onPress}
    />
  );
}
