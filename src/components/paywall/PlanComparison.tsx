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

function AllowanceRow({
  allowance,
  isHighlighted,
}: {
  allowance: Allowance;
  isHighlighted: boolean;
}) {
  const { divider: borderColor, primaryTint } = useColours();
  const { row } = ALLOWANCES[allowance];
  const free = describeAllowance(PLANS.free, allowance);
  const pro = describeAllowance(PLANS.pro, allowance);

  return (
    <View
      accessible
      aria-label={`${row}. Free: ${free}. Pro: ${pro}.`}
      style={[
        styles.row,
        styles.ruled,
        { borderColor },
        isHighlighted && { backgroundColor: primaryTint },
      ]}
    >
      <Text variant="supporting" inBar style={styles.name}>
        {row}
      </Text>
      <Cell tier="free" allowance={allowance} />
      <Cell tier="pro" allowance={allowance} />
    </View>
  );
}

/** `highlighted` is the limit that the user ran into. */
export function PlanComparison({ highlighted }: { highlighted?: Allowance }) {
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
        <AllowanceRow
          key={allowance}
          allowance={allowance}
          isHighlighted={allowance === highlighted}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 30, paddingVertical: space.xs },
  ruled: { borderTopWidth: 1 },
  name: { flex: 1.7, marginLeft: space.sm },
  cell: { flex: 1, alignItems: 'center' },
});
