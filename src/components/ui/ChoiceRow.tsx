import { Icon } from './Icon';
import { Row, type RowContent } from './Row';

interface ChoiceRowProps extends RowContent {
  chosen: boolean;
  onPress(): void;
  /** Several can be chosen at once. */
  multiple?: boolean;
}

const CHOICE_ICONS = {
  checkbox: { on: 'checkbox', off: 'square-outline' },
  radio: { on: 'radio-button-on', off: 'radio-button-off' },
} as const;

/** One option in a sheet. */
export function ChoiceRow({ chosen, multiple, ...row }: ChoiceRowProps) {
  const role = multiple ? 'checkbox' : 'radio';
  const { on, off } = CHOICE_ICONS[role];
  const mark = <Icon name={chosen ? on : off} colour={chosen ? 'primary' : 'muted'} />;
  return <Row plain {...row} role={role} aria-checked={chosen} accessory={mark} />;
}
