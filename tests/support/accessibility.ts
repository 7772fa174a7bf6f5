import { screen } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';

const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'switch', 'tab', 'adjustable'];

function getRole({ props }: ReactTestInstance): string | undefined {
  return props.role ?? props.accessibilityRole;
}

function getText(node: ReactTestInstance | string): string {
  return typeof node === 'string' ? node : node.children.map(getText).join('');
}

function getName(node: ReactTestInstance): string {
  const { props } = node;
  const label = props['aria-label'] ?? props.accessibilityLabel ?? props['aria-labelledby'];
  return label ?? getText(node).trim();
}

function isTextInput(node: ReactTestInstance) {
  return String(node.type) === 'TextInput';
}

function isControl(node: ReactTestInstance) {
  if (typeof node.type !== 'string' || node.props.accessible === false) {
    return false;
  }
  // Pressable and the Touchables all give their host view an `onClick`.
  const isPressable = node.props.onClick !== undefined;
  return isTextInput(node) || isPressable || CONTROL_ROLES.includes(getRole(node) ?? '');
}

/** A screen reader treats a control and everything in it as one element. */
function isInsideControl({ parent }: ReactTestInstance): boolean {
  return parent !== null && (isControl(parent) || isInsideControl(parent));
}

function isLabelled(node: ReactTestInstance) {
  return getName(node) !== '' && (isTextInput(node) || getRole(node) !== undefined);
}

function describeControl(node: ReactTestInstance) {
  const owners: string[] = [];
  for (let parent = node.parent; parent && owners.length < 6; parent = parent.parent) {
    if (typeof parent.type === 'function' && parent.type.name) {
      owners.push(parent.type.name);
    }
  }
  return `role=${getRole(node)} name="${getName(node)}" in ${owners.join(' < ')}`;
}

/** Describes each mounted control that lacks a role or a name, on covered screens too. */
export function findUnlabelledControls(): string[] {
  return screen.UNSAFE_root.findAll(isControl)
    .filter((node) => !isInsideControl(node) && !isLabelled(node))
    .map(describeControl);
}
