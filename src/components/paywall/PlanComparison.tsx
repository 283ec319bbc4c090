import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { PLANS, type Allowance } from '@/rules/plans';
import { space, useColours } from '@/theme';

import { ALLOWANCES, describeAllowance, isAllowance } from './wording';

function Cell({ tier, allowance }: { tier: keyof typeof PLANS; allowance: Allowance }) {
  const plan = PLANS[tier];
  const value = plan[allowance];
  const colour = tier === 'pro' ? 'primary' : 'muted';

  return (
    <View style={styles.cell}>
      {typeof value === 'boolean' ? (
        <Icon name={value ? 'checkmark-circle' : 'remove'} size={19} colour={colour} />
      ) : (
        <Text variant="label" colour={colour} inBar centred>
          {describeAllowance(plan, allowance)}
        </Text>
      )}
    </View>
  );
}

function AllowanceRow({ allowance }: { allowance: Allowance }) {
  const borderColor = useColours().divider;
  const { row } = ALLOWANCES[allowance];
  const free = describeAllowance(PLANS.free, allowance);
  const pro = describeAllowance(PLANS.pro, allowance);

  return (
    <View
      accessible
      aria-label={`${row}. Free: ${free}. Pro: ${pro}.`}
      style={[styles.row, styles.ruled, { borderColor }]}
    >
      <Text variant="supporting" style={styles.name}>
        {row}
      </Text>
      <Cell tier="free" allowance={allowance} />
      <Cell tier="pro" allowance={allowance} />
    </View>
  );
}

export function PlanComparison() {
  const allowances = Object.keys(ALLOWANCES).filter(isAllowance);
  return (
    <View>
      <View aria-hidden style={styles.row}>
        <View style={styles.name} />
        <Text variant="label" colour="muted" inBar centred style={styles.cell}>
          Free
        </Text>
        <Text variant="label" colour="primary" inBar centred style={styles.cell}>
          Pro
        </Text>
      </View>
      {allowances.map((allowance) => (
        <AllowanceRow key={allowance} allowance={allowance} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 30, paddingVertical: space.xs },
  ruled: { borderTopWidth: 1 },
  name: { flex: 2 },
  cell: { flex: 1, alignItems: 'center' },
});
