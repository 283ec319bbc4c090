import { router } from 'expo-router';
import { Fragment } from 'react';

import { STATEMENT } from '@/components/about/statement';
import { DetailHeader, Row, Screen, ScrollBody, SectionTitle, Text } from '@/components/ui';

export default function AboutScreen() {
  return (
    <Screen>
      <DetailHeader title="About Flatleaf" />
      <ScrollBody>
        {STATEMENT.map(({ title, text }) => (
          <Fragment key={title}>
            <SectionTitle>{title}</SectionTitle>
            <Text>{text}</Text>
          </Fragment>
        ))}
        <Row
          icon="code-slash-outline"
          title="Licences"
          subtitle="The open-source work that Flatleaf is built on"
          onPress={() => router.navigate('/licences')}
        />
      </ScrollBody>
    </Screen>
  );
}
