import { useState } from 'react';

import { DetailHeader, Row, Screen, ScrollBody, Sheet, Text } from '@/components/ui';

import licences from '../assets/licences.json';

export default function LicencesScreen() {
  const [open, setOpen] = useState<(typeof licences)[number] | null>(null);

  return (
    <Screen>
      <DetailHeader title="Licences" />
      <ScrollBody>
        {licences.map((entry) => (
          <Row
            key={entry.name}
            title={entry.name}
            subtitle={entry.licence}
            onPress={() => setOpen(entry)}
          />
        ))}
      </ScrollBody>
      {open && (
        <Sheet title={open.name} subtitle={open.licence} onClose={() => setOpen(null)}>
          <Text variant="supporting" colour="secondary" selectable>
            {open.text}
          </Text>
        </Sheet>
      )}
    </Screen>
  );
}
