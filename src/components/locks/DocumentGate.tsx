import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { Concealable, DetailHeader, Loaded, Screen } from '@/components/ui';
import { listPlacedDocuments } from '@/db/places';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { usePlaceOf } from '@/hooks/useVisibility';

import { Unavailable } from './Unavailable';

interface DocumentGateProps {
  documentIds: string[];
  children: ReactNode;
}

/**
 * Wraps every screen that shows saved documents. It mounts its children only once all of them are
 * visible, and hides the children without unmounting them if a vault locks meanwhile.
 */
export function DocumentGate({ documentIds, children }: DocumentGateProps) {
  const placeOf = usePlaceOf();
  const documents = useLiveQuery(['placedDocuments', documentIds], (reader) =>
    listPlacedDocuments(reader, documentIds),
  );

  const obstacles = documentIds
    .map((id) => documents.data?.find((document) => document.id === id))
    .filter((document) => !document || placeOf(document) !== 'library');
  const isOpen = obstacles.length === 0;

  const [hasOpened, setHasOpened] = useState(false);
  if (isOpen && !hasOpened) setHasOpened(true);

  useEffect(() => {
    // The keyboard's suggestions would go on showing what was being typed.
    if (hasOpened && !isOpen) Keyboard.dismiss();
  }, [hasOpened, isOpen]);

  return (
    <>
      {hasOpened && <Concealable concealed={!isOpen}>{children}</Concealable>}
      {!isOpen && (
        <Screen>
          {!documents.isPending && <DetailHeader title="Document" />}
          <Loaded query={documents}>{() => <Unavailable document={obstacles[0]} />}</Loaded>
        </Screen>
      )}
    </>
  );
}
