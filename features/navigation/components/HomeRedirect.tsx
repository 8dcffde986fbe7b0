import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { HOME_PATH } from '../destinations';

export function HomeRedirect(): ReactNode {
  return <Redirect href={HOME_PATH} />;
}
