import type { AccessibilityActionEvent } from 'react-native';

/** Props that offer a screen reader these actions, by their spoken names, in place of a drag. */
export function spokenActions(actions: Record<string, () => void>) {
  return {
    accessibilityActions: Object.keys(actions).map((name) => ({ name, label: name })),
    onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) =>
      actions[nativeEvent.actionName]?.(),
  };
}

/** The four actions that stand in for dragging something about. */
export function moveActions(step: number, moveBy: (dx: number, dy: number) => void) {
  return {
    'Move left': () => moveBy(-step, 0),
    'Move right': () => moveBy(step, 0),
    'Move up': () => moveBy(0, -step),
    'Move down': () => moveBy(0, step),
  };
}
