import { router } from 'expo-router';

import { AppearanceRow } from '@/components/settings/AppearanceRow';
import { DefaultFilterRow } from '@/components/settings/DefaultFilterRow';
import { DeleteAllRow } from '@/components/settings/DeleteAllRow';
import { LanguagesRow } from '@/components/settings/LanguagesRow';
import { PlanRows } from '@/components/settings/PlanRows';
import { SyncRow } from '@/components/settings/SyncRow';
import {
  LargeHeader,
  Row,
  Screen,
  ScrollBody,
  SectionTitle,
  SwitchRow,
  Text,
} from '@/components/ui';
import { useSetting } from '@/hooks/useSetting';

import appConfig from '../../app.json';

export default function SettingsScreen() {
  const [autoCapture, setAutoCapture] = useSetting('autoCapture');

  return (
    <Screen clear={['top']}>
      <LargeHeader title="Settings" />
      <ScrollBody>
        <PlanRows />

        <SectionTitle>Scanning</SectionTitle>
        <SwitchRow
          icon="aperture-outline"
          title="Auto-capture"
          subtitle="Scans once the page is still"
          value={autoCapture}
          onChange={setAutoCapture}
        />
        <DefaultFilterRow />
        <LanguagesRow />

        <SectionTitle>App</SectionTitle>
        <AppearanceRow />
        <Row
          icon="information-circle-outline"
          title="About"
          subtitle="Privacy, terms and licences"
          onPress={() => router.navigate('/about')}
        />

        <SectionTitle>Your data</SectionTitle>
        <SyncRow />
        <Text variant="supporting" colour="muted">
          Scans are left out of this device’s cloud backups. Without sync, they exist only here.
        </Text>
        <DeleteAllRow />

        <Text variant="caption" colour="muted" centred>
          Flatleaf {appConfig.expo.version}
        </Text>
      </ScrollBody>
    </Screen>
  );
}
