import type { ReactNode } from 'react';
import { Header, type HeaderProps } from '@/components/layout';

export function SectionHeader(props: Pick<HeaderProps, 'title' | 'subtitle' | 'actions'>): ReactNode {
  return <Header {...props} leading="backOnPhone" backHref="/admin" />;
}
