import type { Role, ViewProps } from 'react-native';

// Key handling and tooltips exist only in the browser; see the `.web.ts` sibling.

export function getKeyProps(_role: Role): ViewProps {
  return {};
}

export function getArrowKeyProps(..._roles: Role[]): ViewProps {
  return {};
}

export function getPagingKeyProps(_onStep: (step: number) => void): ViewProps {
  return {};
}

export function getTooltipProps(_label: string): ViewProps {
  return {};
}
